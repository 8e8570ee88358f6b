import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type {
  ParsedSpreadsheet,
  SpreadsheetOptions,
} from '../../domain/spreadsheet/types';
import { formatCount } from '../../i18n/numbers';
import { ColumnMapping } from './ColumnMapping';
import type { SheetState } from './useImportDraft';

type SheetProps = {
  state: SheetState;
  parsed: ParsedSpreadsheet | undefined;
  onChange: (changes: Partial<SheetState>) => void;
};

/** Rows for a `RowGroup`: how one included sheet is read. */
export function SheetSettings({ state, parsed, onChange }: SheetProps) {
  if (!state.isIncluded || !parsed) return null;
  const { options, sheet } = state;
  const { name } = sheet.source;
  const changeOptions = (changes: SpreadsheetOptions) =>
    onChange({ options: { ...options, ...changes } });
  const hasLocations = parsed.columns.some(({ field }) => field === 'location');
  const offersLocation = sheet.options.usesNameAsLocation || !hasLocations;
  return (
    <>
      <ColumnMapping
        sheet={parsed}
        options={options}
        onChange={changeOptions}
      />
      {name !== undefined && offersLocation && (
        <SwitchRow
          title={`“${name}” is a location`}
          checked={!!options.usesNameAsLocation}
          onChange={usesNameAsLocation => changeOptions({ usesNameAsLocation })}
        />
      )}
    </>
  );
}

/** One of a workbook's several sheets. */
export function SheetGroup(props: SheetProps) {
  const { state, parsed, onChange } = props;
  const { name = '' } = state.sheet.source;
  const caption =
    state.isIncluded && parsed
      ? formatCount(parsed.rows.length + parsed.unreadableRows.length, 'row')
      : 'Not imported';
  return (
    <RowGroup>
      <SwitchRow
        aria-label={`Import the sheet ${name}`}
        title={name}
        caption={caption}
        checked={state.isIncluded}
        onChange={isIncluded => onChange({ isIncluded })}
      />
      <SheetSettings {...props} />
    </RowGroup>
  );
}

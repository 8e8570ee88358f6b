import { t } from '@lingui/core/macro';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type {
  ParsedSpreadsheet,
  SourceSheet,
  SpreadsheetOptions,
} from '../../domain/spreadsheet/types';
import { joinCaptions } from '../../i18n/lists';
import { ColumnMapping } from './ColumnMapping';
import { formatRowCount } from './rowMessages';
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
          title={t`“${name}” is a location`}
          checked={!!options.usesNameAsLocation}
          onChange={usesNameAsLocation => changeOptions({ usesNameAsLocation })}
        />
      )}
    </>
  );
}

function formatSheetName({ name, tableNumber }: SourceSheet): string {
  return joinCaptions([
    name,
    tableNumber !== undefined && t`Table ${tableNumber}`,
  ]);
}

/** One of a file's several sheets or tables. */
export function SheetGroup(props: SheetProps) {
  const { state, parsed, onChange } = props;
  const { source } = state.sheet;
  const name = formatSheetName(source);
  const caption =
    state.isIncluded && parsed
      ? formatRowCount(parsed.rows.length + parsed.unreadableRows.length)
      : t`Not imported`;
  return (
    <RowGroup>
      <SwitchRow
        aria-label={t`Import the sheet ${name}`}
        title={name}
        caption={joinCaptions([source.isHidden && t`Hidden sheet`, caption])}
        checked={state.isIncluded}
        onChange={isIncluded => onChange({ isIncluded })}
      />
      <SheetSettings {...props} />
    </RowGroup>
  );
}

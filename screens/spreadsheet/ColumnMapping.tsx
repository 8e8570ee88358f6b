import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../i18n/numbers';
import { assignField } from '../../domain/spreadsheet/parsing/columnMapping';
import {
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from '../../domain/spreadsheet/columns';
import { hasNameAndStock } from '../../domain/spreadsheet/parsing/sheetSelection';
import type {
  ParsedSpreadsheet,
  SpreadsheetColumn,
  SpreadsheetOptions,
} from '../../domain/spreadsheet/types';
import { DisclosureRow } from './DisclosureRow';
import { FIELD_LABELS } from './fieldLabels';
import { createExcerpt } from './rowMessages';

const UNUSED = 'unused';
const UNUSED_LABEL = 'Not used';
const FIELD_OPTIONS = [
  { value: UNUSED, label: UNUSED_LABEL } as const,
  ...SPREADSHEET_FIELDS.map(value => ({ value, label: FIELD_LABELS[value] })),
];

type ColumnMappingProps = {
  sheet: ParsedSpreadsheet;
  options: SpreadsheetOptions;
  onChange: (changes: SpreadsheetOptions) => void;
};

function getColumnTitle(column: SpreadsheetColumn | undefined, index: number) {
  return createExcerpt(column?.heading ?? `Column ${index + 1}`);
}

function summarizeFields(fields: readonly (SpreadsheetField | null)[]) {
  if (fields.includes('reference') && !fields.includes(null))
    return 'As Putby exported them';
  const labels = fields.flatMap(field => (field ? FIELD_LABELS[field] : []));
  const unusedCount = fields.length - labels.length;
  return [
    labels.join(', '),
    unusedCount > 0 && `${formatCount(unusedCount, 'column')} not used`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Rows for a `RowGroup`. They start expanded when the mapping is inferred from values or lacks an essential field. */
export function ColumnMapping({
  sheet,
  options,
  onChange,
}: ColumnMappingProps) {
  const { columns } = sheet;
  const fields = columns.map(column => column.field);
  const isCertain = sheet.hasHeadingRow && hasNameAndStock(columns);
  const [isExpanded, setIsExpanded] = useState(!isCertain);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function renderColumn(column: SpreadsheetColumn, index: number) {
    const title = getColumnTitle(column, index);
    const label = column.field ? FIELD_LABELS[column.field] : UNUSED_LABEL;
    const samples = createExcerpt(column.samples.join(' · ')) || 'Empty';
    return (
      <ListRow
        key={index}
        aria-label={`${title}, ${samples}, ${label}`}
        title={title}
        caption={samples}
        value={label}
        valueColor={column.field ? 'primary' : 'textSecondary'}
        chevron
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <>
      <DisclosureRow
        title="Columns"
        caption={
          isExpanded
            ? 'Tap a column to say what it holds'
            : summarizeFields(fields)
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <SwitchRow
            title="The sheet has headings"
            checked={options.hasHeadingRow ?? sheet.hasHeadingRow}
            onChange={hasHeadingRow => onChange({ hasHeadingRow })}
          />
          {columns.map(renderColumn)}
        </>
      )}
      {editedIndex !== null && (
        <OptionSheet
          title={`What’s in “${getColumnTitle(columns[editedIndex], editedIndex)}”?`}
          options={FIELD_OPTIONS}
          value={fields[editedIndex] ?? UNUSED}
          onSelect={value => {
            const field = value === UNUSED ? null : value;
            onChange({ columnFields: assignField(fields, editedIndex, field) });
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

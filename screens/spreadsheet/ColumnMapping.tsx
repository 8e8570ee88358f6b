import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { joinLabels } from '../../i18n/lists';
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
import { formatFieldLabel } from './fieldLabels';
import { createExcerpt } from './rowMessages';

const UNUSED = 'unused';
const getUnusedLabel = () =>
  t({ message: t`Not used`, context: 'a spreadsheet column' });
const getFieldOptions = () => [
  { value: UNUSED, label: getUnusedLabel() } as const,
  ...SPREADSHEET_FIELDS.map(value => ({
    value,
    label: formatFieldLabel(value),
  })),
];

type ColumnMappingProps = {
  sheet: ParsedSpreadsheet;
  options: SpreadsheetOptions;
  onChange: (changes: SpreadsheetOptions) => void;
};

function getColumnTitle(column: SpreadsheetColumn | undefined, index: number) {
  if (column?.generatedField) return formatFieldLabel(column.generatedField);
  return createExcerpt(
    column?.heading ?? t`Column ${{ columnNumber: index + 1 }}`,
  );
}

function summarizeFields(fields: readonly (SpreadsheetField | null)[]) {
  if (fields.includes('reference') && !fields.includes(null))
    return t`As Putby exported them`;
  const labels = fields.flatMap(field =>
    field ? formatFieldLabel(field) : [],
  );
  const unusedCount = fields.length - labels.length;
  return [
    joinLabels(labels),
    unusedCount > 0 &&
      plural(unusedCount, {
        one: '# column not used',
        other: '# columns not used',
      }),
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
    const label = column.field
      ? formatFieldLabel(column.field)
      : getUnusedLabel();
    const samples =
      createExcerpt(column.samples.join(' · ')) ||
      t({ message: 'Empty', context: 'a column with no values' });
    return (
      <ListRow
        key={index}
        aria-label={joinLabels([title, samples, label])}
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
        title={t`Columns`}
        caption={
          isExpanded
            ? t`Tap a column to say what it holds`
            : summarizeFields(fields)
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <SwitchRow
            title={t`The sheet has headings`}
            checked={options.hasHeadingRow ?? sheet.hasHeadingRow}
            onChange={hasHeadingRow => onChange({ hasHeadingRow })}
          />
          {columns.map(renderColumn)}
        </>
      )}
      {editedIndex !== null && (
        <OptionSheet
          title={t`What’s in “${{ heading: getColumnTitle(columns[editedIndex], editedIndex) }}”?`}
          options={getFieldOptions()}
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

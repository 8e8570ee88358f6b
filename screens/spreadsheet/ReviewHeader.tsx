import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatCount } from '../../i18n/numbers';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { ColumnMapping } from './ColumnMapping';
import { QuestionCard } from './QuestionCard';
import type { ImportDraft } from './useImportDraft';

const DESTINATION_LABEL = 'Where is this stock?';
const DESTINATION_OPTIONS = [
  { value: 'pantry', label: 'Pantry' },
  { value: 'reserve', label: 'Reserve' },
] as const;

const MODE_LABEL = 'For items you already have';
const MODE_OPTIONS = [
  { value: 'replace', label: 'Replace stock' },
  { value: 'add', label: 'Add to stock' },
] as const;

type ReviewHeaderProps = {
  fileName: string;
  draft: ImportDraft;
  onPickFile: () => void;
};

function explainEmptyImport({ unchangedItems, skippedRows }: ImportReview) {
  if (unchangedItems.length > 0) return 'Your items already match this sheet.';
  return skippedRows.length > 0
    ? 'None of the rows can be imported. Check the columns above, and the reasons below.'
    : 'This sheet has no items in it.';
}

function EmptyImportNotice({ draft }: { draft: ImportDraft }) {
  if (!draft.hasNameColumn) {
    return (
      <Notice
        announced
        tone="warning"
        icon={Info}
        title="Which column has the names?"
        text="Tap it under Columns and choose Name."
      />
    );
  }
  if (draft.changeCount > 0 || draft.sheet.questions.length > 0) return null;
  return (
    <Notice
      announced
      tone="neutral"
      icon={Info}
      title="Nothing to import"
      text={explainEmptyImport(draft.review)}
    />
  );
}

export function ReviewHeader({
  fileName,
  draft,
  onPickFile,
}: ReviewHeaderProps) {
  const { sheet, review, options, settings, changeSettings } = draft;
  const rowCountText = formatCount(
    sheet.rows.length + sheet.unreadableRows.length,
    'row',
  );
  const hasExistingItems =
    review.updates.length + review.unchangedItems.length > 0;

  return (
    <View className="gap-3 pb-1 pt-1">
      {draft.questions.map(question => (
        <QuestionCard
          key={question.id}
          question={question}
          options={options}
          onAnswer={answer => draft.answerQuestion(question, answer)}
        />
      ))}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="primary" />}
          title={fileName}
          caption={
            review.hasMergedRows
              ? `${rowCountText}, with repeats added up`
              : rowCountText
          }
          control={
            <Button
              label="Change"
              aria-label="Change file"
              variant="text"
              size="compact"
              className="-mr-4"
              onPress={onPickFile}
            />
          }
        />
        <ColumnMapping
          sheet={sheet}
          options={options}
          onChange={draft.changeOptions}
        />
      </RowGroup>
      {review.hasUnassignedStock && (
        <Field
          label={DESTINATION_LABEL}
          hint={
            review.hasAssignedStock
              ? 'For the rows that don’t say pantry or reserve.'
              : undefined
          }
        >
          <SegmentedControl
            label={DESTINATION_LABEL}
            options={DESTINATION_OPTIONS}
            value={settings.destination}
            onChange={destination => changeSettings({ destination })}
          />
        </Field>
      )}
      {hasExistingItems && (
        <Field label={MODE_LABEL}>
          <SegmentedControl
            label={MODE_LABEL}
            options={MODE_OPTIONS}
            value={settings.mode}
            onChange={mode => changeSettings({ mode })}
          />
        </Field>
      )}
      <EmptyImportNotice draft={draft} />
    </View>
  );
}

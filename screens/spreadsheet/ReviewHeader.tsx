import { t } from '@lingui/core/macro';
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
import { QuestionCard } from './QuestionCard';
import { formatRowCount } from './rowMessages';
import { SheetGroup, SheetSettings } from './SheetGroup';
import type { ImportDraft, SheetState } from './useImportDraft';

const getAreaOptions = () =>
  [
    { value: 'pantry', label: t`Pantry` },
    { value: 'reserve', label: t`Reserve` },
  ] as const;

const getModeOptions = () =>
  [
    { value: 'replace', label: t`Replace stock` },
    { value: 'add', label: t`Add to stock` },
  ] as const;

type ReviewHeaderProps = {
  fileName: string;
  draft: ImportDraft;
  onPickFile: () => void;
};

function explainEmptyImport({ review, sheets }: ImportDraft) {
  if (!sheets.some(sheet => sheet.isIncluded))
    return t`Switch on a sheet to import it.`;
  if (review.excludedItems.length > 0)
    return t`Everything that would change is left out.`;
  if (review.unchangedItems.length > 0) {
    return review.isRoundTrip
      ? t`Nothing that Putby can use was edited since this sheet was exported.`
      : t`Your items already match this sheet.`;
  }
  return review.skippedRows.length > 0
    ? t`None of the rows can be imported. Check the columns above, and the reasons below.`
    : t`This sheet has no items in it.`;
}

function StatusNotice({ draft }: { draft: ImportDraft }) {
  if (draft.lacksNameColumn) {
    return (
      <Notice
        announced
        tone="warning"
        icon={Info}
        title={t`Which column has the names?`}
        text={t`Tap it under Columns and choose Name.`}
      />
    );
  }
  if (draft.openQuestionCount > 0) return null;
  if (draft.changeCount > 0) {
    return (
      draft.review.isRoundTrip && (
        <Notice
          tone="neutral"
          icon={Info}
          title={t`Only your edits are applied`}
          text={t`Whatever else has changed in Putby since the export stays.`}
        />
      )
    );
  }
  return (
    <Notice
      announced
      tone="neutral"
      icon={Info}
      title={t`Nothing to import`}
      text={explainEmptyImport(draft)}
    />
  );
}

export function ReviewHeader({
  fileName,
  draft,
  onPickFile,
}: ReviewHeaderProps) {
  const { review, answers, settings, changeSettings } = draft;
  const sheetProps = draft.sheets.map((state, index) => ({
    state,
    parsed: draft.parsedSheets[index],
    onChange: (changes: Partial<SheetState>) =>
      draft.changeSheet(index, changes),
  }));
  const onlySheet = sheetProps.length === 1 ? sheetProps[0] : undefined;

  return (
    <View className="gap-3 pb-1 pt-1">
      {draft.questions.map(question => (
        <QuestionCard
          key={question.id}
          question={question}
          options={answers}
          onAnswer={answer => draft.answerQuestion(question, answer)}
        />
      ))}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="primary" />}
          title={fileName}
          caption={formatRowCount(draft.rowCount)}
          control={
            <Button
              label={t`Change`}
              aria-label={t`Change file`}
              variant="text"
              size="compact"
              className="-mr-4"
              onPress={onPickFile}
            />
          }
        />
        {onlySheet && <SheetSettings {...onlySheet} />}
      </RowGroup>
      {!onlySheet &&
        sheetProps.map((props, index) => <SheetGroup key={index} {...props} />)}
      {review.hasUnassignedStock && (
        <Field
          label={t`Where is this stock?`}
          hint={
            review.hasAssignedStock
              ? t`For the rows that don’t say which. Fresh food goes to the pantry.`
              : t`Fresh food always goes to the pantry.`
          }
        >
          <SegmentedControl
            label={t`Where is this stock?`}
            options={getAreaOptions()}
            value={settings.destination}
            onChange={destination => changeSettings({ destination })}
          />
        </Field>
      )}
      {review.hasCountedItems && (
        <Field label={t`For items you already have`}>
          <SegmentedControl
            label={t`For items you already have`}
            options={getModeOptions()}
            value={settings.mode}
            onChange={mode => changeSettings({ mode })}
          />
        </Field>
      )}
      <StatusNotice draft={draft} />
    </View>
  );
}

import { plural, t } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectHousehold, selectItems } from '../../store/selectors/records';
import { ItemOverrideSheet } from './ItemOverrideSheet';
import type { SpreadsheetFile } from './loadSpreadsheet';
import {
  createReviewEntries,
  type ItemEntry,
  type ReviewEntry,
} from './reviewEntries';
import { ReviewHeader } from './ReviewHeader';
import { ReviewRow } from './ReviewRow';
import { summarizeImport } from './rowMessages';
import { type ImportTarget, useImportDraft } from './useImportDraft';

type ReviewStepProps = {
  file: SpreadsheetFile;
  onPickFile: () => void;
  onImported: (review: ImportReview) => void;
};

const getEntryKey = (entry: ReviewEntry) => entry.key;
const getEntryType = (entry: ReviewEntry) => entry.type;

function useToggledKeys() {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const toggleKey = useCallback(
    (key: string) =>
      setKeys(currentKeys => {
        const nextKeys = new Set(currentKeys);
        if (!nextKeys.delete(key)) nextKeys.add(key);
        return nextKeys;
      }),
    [],
  );
  return [keys, toggleKey] as const;
}

export function ReviewStep({ file, onPickFile, onImported }: ReviewStepProps) {
  const navigation = useAppNavigation();
  const actions = useActions();
  const items = useAppSelector(selectItems);
  const { locations } = useAppSelector(selectHousehold);
  // The store changes before the write completes, and the review must not be planned against its own result.
  const [targetBeforeSave, setTargetBeforeSave] = useState<ImportTarget>();
  const draft = useImportDraft(file, targetBeforeSave ?? { items, locations });
  const {
    review,
    changeCount,
    openQuestionCount: questionCount,
    overrideItem,
  } = draft;
  useDiscardGuard(draft.hasManualChanges);

  const [toggledKeys, toggleKey] = useToggledKeys();
  const [editedEntry, setEditedEntry] = useState<ItemEntry | null>(null);
  const entries = useMemo(
    () => createReviewEntries(review, toggledKeys),
    [review, toggledKeys],
  );

  const [importItems, isImporting] = useBusyAction(async () => {
    setTargetBeforeSave({ items, locations });
    if (await actions.importSpreadsheet(review)) onImported(review);
    else setTargetBeforeSave(undefined);
  });

  const footerCaption =
    questionCount > 0
      ? plural(questionCount, {
          one: 'First answer the question at the top',
          other: 'First answer the questions at the top',
        })
      : summarizeImport(review);
  const footer =
    changeCount === 0 && questionCount === 0 ? (
      <Button
        label={t`Choose another file`}
        variant="secondary"
        onPress={onPickFile}
      />
    ) : (
      <>
        {!!footerCaption && (
          <Text variant="caption" color="textSecondary" className="text-center">
            {footerCaption}
          </Text>
        )}
        <Button
          label={
            questionCount > 0
              ? t`Import`
              : plural(changeCount, {
                  one: 'Import # item',
                  other: 'Import # items',
                })
          }
          busy={isImporting || draft.isStale}
          disabled={questionCount > 0}
          onPress={importItems}
        />
      </>
    );

  return (
    <StackScreen
      header={
        <StackHeader title={t`Check your sheet`} onBack={navigation.goBack} />
      }
      footer={footer}
      scrollable={false}
    >
      <ScreenList
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={({ item }) => (
          <ReviewRow
            entry={item}
            locations={draft.locations}
            onToggleGroup={toggleKey}
            onEditItem={setEditedEntry}
            onOverrideItem={overrideItem}
          />
        )}
        ListHeaderComponent={
          <ReviewHeader
            fileName={file.name}
            draft={draft}
            onPickFile={onPickFile}
          />
        }
      />
      {editedEntry && (
        <ItemOverrideSheet
          item={editedEntry.item}
          locations={draft.locations}
          onChange={override => overrideItem(editedEntry.key, override)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </StackScreen>
  );
}

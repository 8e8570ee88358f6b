import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { SheetModal } from '../../components/SheetModal';
import { useBusyAction } from '../../hooks/useBusyAction';

type EditorSheetProps = {
  title: string;
  caption: string;
  isDirty: boolean;
  isSaving?: boolean;
  saveLabel?: string;
  removeLabel: string;
  onSave: () => void;
  /** Absent when there is nothing to remove yet. */
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** The frame of a sheet that edits or removes an entry. Closing it asks about unsaved changes. */
export function EditorSheet({
  isDirty,
  isSaving,
  saveLabel = t`Save`,
  removeLabel,
  onSave,
  onRemove,
  onClose,
  ...sheetProps
}: EditorSheetProps) {
  const dialog = useDialog();
  const isFocused = useIsFocused();
  const [requestClose] = useBusyAction(async () => {
    const canClose =
      !isDirty ||
      (await dialog.confirm({
        title: t`Discard your changes?`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        destructive: true,
      }));
    if (canClose) onClose();
  });

  // A modal would cover a screen that opens over this one, such as the Paywall. The form keeps its text.
  if (!isFocused) return null;

  return (
    <SheetModal
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          <Button label={saveLabel} busy={isSaving} onPress={onSave} />
          {onRemove && (
            <Button
              variant="dangerText"
              size="compact"
              label={removeLabel}
              onPress={onRemove}
            />
          )}
        </>
      }
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/dialog/useDialog';
import { SheetModal } from '../../../components/SheetModal';
import { useBusyAction } from '../../../hooks/useBusyAction';

type EditorSheetProps = {
  title: string;
  caption: string;
  isDirty: boolean;
  isSaving: boolean;
  onSave: () => void;
  onRemove: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** The frame of a sheet that edits or removes a line. Closing it asks about unsaved changes. */
export function EditorSheet({
  isDirty,
  isSaving,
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
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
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
          <Button label="Save" busy={isSaving} onPress={onSave} />
          <Button
            variant="dangerText"
            size="compact"
            label="Remove from list"
            onPress={onRemove}
          />
        </>
      }
    />
  );
}

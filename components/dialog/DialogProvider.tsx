import { t } from '@lingui/core/macro';
import {
  type ComponentProps,
  type PropsWithChildren,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';
import { type ChooseAction, DialogContext } from './useDialog';

type DialogProps = ComponentProps<typeof Dialog>;

/** Shows one dialog at a time: a new request cancels the open one, so a double tap acts once. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const cancelOpenDialog = useRef<(() => void) | null>(null);

  const choose: ChooseAction = useCallback(
    ({ title, message, actions, cancelLabel = t`Cancel` }) =>
      new Promise(resolve => {
        const closeDialog: typeof resolve = value => {
          cancelOpenDialog.current = null;
          setDialogProps(null);
          resolve(value);
        };
        const onDismiss = () => closeDialog(null);

        cancelOpenDialog.current?.();
        cancelOpenDialog.current = onDismiss;
        Keyboard.dismiss();
        setDialogProps({
          title,
          message,
          onDismiss,
          buttons: [
            ...actions.map(({ value, label, variant }, index) => ({
              label,
              variant: variant ?? (index === 0 ? 'primary' : 'secondary'),
              onPress: () => closeDialog(value),
            })),
            { label: cancelLabel, variant: 'secondary', onPress: onDismiss },
          ],
        });
      }),
    [],
  );

  return (
    <DialogContext value={choose}>
      {children}
      {dialogProps && <Dialog {...dialogProps} />}
    </DialogContext>
  );
}

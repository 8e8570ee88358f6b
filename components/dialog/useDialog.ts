import { createContext, useContext, useMemo } from 'react';
import type { ButtonProps } from '../Button';

type DialogText = { title: string; message?: string; cancelLabel?: string };

type ConfirmOptions = DialogText & {
  confirmLabel: string;
  destructive?: boolean;
};

type ChoiceOptions<Value extends string> = DialogText & {
  /** The first action defaults to the primary variant and the others to secondary. */
  actions: readonly (Pick<ButtonProps, 'label' | 'variant'> & {
    value: Value;
  })[];
};

/** Resolves with the chosen action's value, or with null on cancel or dismissal. */
export type ChooseAction = <Value extends string>(
  options: ChoiceOptions<Value>,
) => Promise<Value | null>;

export const DialogContext = createContext<ChooseAction | null>(null);

/** Returns stable functions that open a dialog and resolve with the user's answer. */
export function useDialog() {
  const choose = useContext(DialogContext);
  if (!choose) throw new Error('useDialog requires a DialogProvider ancestor.');

  return useMemo(() => {
    const confirm = async ({
      confirmLabel,
      destructive = false,
      ...dialogText
    }: ConfirmOptions): Promise<boolean> => {
      const variant = destructive ? 'danger' : 'primary';
      const value = await choose({
        ...dialogText,
        actions: [{ value: 'confirm', label: confirmLabel, variant }],
      });
      return value !== null;
    };
    return { confirm, choose };
  }, [choose]);
}

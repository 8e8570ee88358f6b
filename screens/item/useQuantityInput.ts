import { useRef, useState } from 'react';
import type { TextInputHandle } from '../../components/TextInput';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { readNumberText } from '../common/formSchemas';

type QuantityInputOptions = {
  /** Fills the field until the user changes it. It is capped at the limit. */
  defaultQuantity: number;
  /** The stock that the quantity is taken from, and the error when it is exceeded. */
  limit?: { quantity: number; message: string };
};

export type QuantityInput = ReturnType<typeof useQuantityInput>;

/** The state of a sheet's one quantity. The error is derived, so it follows a change of `limit`. */
export function useQuantityInput({
  defaultQuantity,
  limit,
}: QuantityInputOptions) {
  const formatInput = useDecimalInputFormat();
  const inputRef = useRef<TextInputHandle>(null);
  const [entry, setEntry] = useState<{ text: string; isTyped: boolean }>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const maxQuantity = limit?.quantity ?? Infinity;
  const text =
    entry?.text ?? formatInput(Math.min(defaultQuantity, maxQuantity));
  // Stock can exceed the limit on entered values, and all of it can be taken.
  const { value, error } = readNumberText(text, {
    positive: true,
    max: limit && Infinity,
  });
  const isOverLimit = maxQuantity === 0 || (value ?? 0) > maxQuantity;
  const quantity = isOverLimit ? null : (value ?? null);
  const textError = isSubmitted ? error : undefined;

  return {
    inputRef,
    text,
    setText: (typedText: string) =>
      setEntry({ text: typedText, isTyped: true }),
    /** False for the default and for a quick amount. */
    isTyped: entry?.isTyped ?? false,
    maxQuantity,
    /** Null while the text is invalid. */
    quantity,
    error: isOverLimit ? limit?.message : textError,
    setQuantity: (chosenQuantity: number) =>
      setEntry({ text: formatInput(chosenQuantity), isTyped: false }),
    resetQuantity: () => setEntry(undefined),
    /** Returns the quantity, or null after focusing the field and showing its error. */
    submitQuantity(): number | null {
      setIsSubmitted(true);
      if (quantity === null) inputRef.current?.focus();
      return quantity;
    },
  };
}

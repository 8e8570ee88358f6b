import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ItemInput } from '../../domain/items/item';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { useMoneyInputFormat } from '../../hooks/useMoneyInputFormat';
import { ItemFormController } from './ItemFormController';
import {
  createItemFormSchema,
  type ItemForm,
  toFormValues,
} from './itemFormSchema';

export type ItemFormProps = { form: ItemForm; controller: ItemFormController };

/** `prefill` holds the fields of a new item that are not defaults. It is null for a stored item. */
export function useItemForm(
  initialItem: ItemInput,
  prefill: Partial<ItemInput> | null,
): ItemFormProps {
  const formatInput = useDecimalInputFormat();
  const formatPrice = useMoneyInputFormat();
  const formatField = (value: number) => (value ? formatInput(value) : '');
  const [schema] = useState(() => createItemFormSchema(initialItem));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues(initialItem, formatField, formatPrice),
  });
  const [controller] = useState(
    () =>
      new ItemFormController({
        form,
        knownFields: prefill ?? initialItem,
        isNew: prefill !== null,
        formatField,
      }),
  );
  return { form, controller };
}

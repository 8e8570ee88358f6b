import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ItemInput } from '../../domain/items/item';
import { toFormValues } from './formValues';
import { ItemFormController } from './ItemFormController';
import { createItemFormSchema, type ItemForm } from './itemFormSchema';
import { useFieldFormats } from '../common/packs/useFieldFormats';

export type ItemFormProps = { form: ItemForm; controller: ItemFormController };

/** `knownFields` holds the fields of `initialItem` that are not defaults. */
export function useItemForm(
  initialItem: ItemInput,
  knownFields: Partial<ItemInput>,
): ItemFormProps {
  const formats = useFieldFormats();
  const [schema] = useState(() => createItemFormSchema(initialItem));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues(initialItem, formats),
  });
  const [controller] = useState(
    () => new ItemFormController({ form, knownFields, formats }),
  );
  return { form, controller };
}

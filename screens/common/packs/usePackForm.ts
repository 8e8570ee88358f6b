import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Pack } from '../../../domain/items/item';
import { createNumberTextSchema, PRICE_RULES } from '../formSchemas';
import { createBarcodeTextSchema } from './barcodeTextSchema';
import { useFieldFormats } from './useFieldFormats';

export type PackForm = ReturnType<typeof usePackForm>;

/** A size or price of 0 starts as a blank field. */
export function usePackForm({ size, price, barcode }: Pack) {
  const { formatQuantity, formatPrice } = useFieldFormats();
  const schema = z.object({
    size: createNumberTextSchema({ positive: true }),
    barcode: createBarcodeTextSchema(barcode === null ? [] : [barcode]),
    price: createNumberTextSchema(PRICE_RULES),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      size: formatQuantity(size),
      barcode: barcode ?? '',
      price: formatPrice(price),
    },
  });
}

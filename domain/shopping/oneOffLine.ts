import { z } from 'zod';
import { decimalSchema, idSchema, nameSchema } from '../common/fieldSchemas';
import { MAX_PRICE } from '../limits';

/** Free text on a list. It never becomes an item or stock. */
export const oneOffLineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** 0 means that the price is unknown. */
  price: decimalSchema.max(MAX_PRICE),
  checked: z.boolean(),
});

export type OneOffLine = z.infer<typeof oneOffLineSchema>;

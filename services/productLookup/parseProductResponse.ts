import { decode } from 'html-entities';
import { z } from 'zod';
import { selectCategoryTag } from '../../domain/items/productCategories';
import { nutrimentsSchema } from './nutrimentsSchema';
import type { LookupResult } from './ProductLookupService';

// Contributors fill these fields, so a missing or mistyped one must not discard the others.
// The strict scope decodes only entities that end in a semicolon, so "salt&pepper" is unchanged.
const textSchema = z
  .string()
  .overwrite(text => decode(text, { scope: 'strict' }))
  .trim()
  .catch('');

const productSchema = z.object({
  product_name: textSchema,
  product_name_en: textSchema,
  generic_name: textSchema,
  quantity: textSchema,
  categories_tags: z.array(z.string()).catch([]),
  product_type: textSchema,
  nutriments: nutrimentsSchema,
});

const bodySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(0) }),
  z.object({ status: z.literal(1), product: productSchema }),
]);

export const PRODUCT_FIELDS = Object.keys(productSchema.shape);

/** The per-address limit answers 429 and the global limit answers 503. */
const RATE_LIMIT_STATUSES = [429, 503];
/** The body decides between these: an invalid code answers 200 with no product. */
const PRODUCT_STATUSES = [200, 404];

export function parseProductResponse(
  barcode: string,
  response: { status: number; data: unknown },
): LookupResult {
  if (RATE_LIMIT_STATUSES.includes(response.status)) {
    return { status: 'rateLimited' };
  }
  if (!PRODUCT_STATUSES.includes(response.status)) {
    return { status: 'serverError' };
  }
  const body = bodySchema.safeParse(response.data).data;
  if (!body) return { status: 'malformed' };
  if (body.status === 0) return { status: 'notFound' };

  const { product } = body;
  const name =
    product.product_name || product.product_name_en || product.generic_name;
  const quantityText = product.quantity;
  const category = selectCategoryTag(
    product.categories_tags,
    product.product_type,
  );
  // A record can exist with nothing but a photo.
  if (!name && !quantityText && !category) return { status: 'notFound' };
  const nutrients = product.nutriments;
  return {
    status: 'found',
    product: {
      barcode,
      name,
      quantityText,
      category,
      ...(nutrients && { nutrients }),
    },
  };
}

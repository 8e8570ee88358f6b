import { isStoreCode, type ScannedCode } from '../../../domain/items/barcode';
import type { ItemInput } from '../../../domain/items/item';
import { createItemPrefill } from '../../../domain/items/productLookup';
import type { LookupStatus } from '../../../navigation/routes';
import type { ProductLookupService } from '../../../services/productLookup/ProductLookupService';

/** A scanned code that belongs to no item, with what is known about its product. */
export type UnknownCode = {
  code: ScannedCode;
  prefill: Partial<ItemInput>;
  lookupStatus: LookupStatus;
};

/** A store code means something different in each shop, so it is not looked up. */
export async function lookUpCode(
  productLookup: ProductLookupService,
  code: ScannedCode,
): Promise<UnknownCode> {
  const { barcode } = code;
  if (isStoreCode(barcode)) {
    return { code, prefill: { barcode }, lookupStatus: 'storeCode' };
  }
  const result = await productLookup.lookUpProduct(barcode);
  const prefill = {
    ...(result.status === 'found' && createItemPrefill(result.product)),
    barcode,
  };
  return { code, prefill, lookupStatus: result.status };
}

import type { ProductLookup } from '../domain/items/productLookup';
import type {
  LookupResult,
  ProductLookupService,
} from '../services/productLookup/ProductLookupService';

export class FakeLookup implements ProductLookupService {
  status: LookupResult['status'] = 'found';
  /** Returned for every barcode while `status` is `found`. */
  product: Omit<ProductLookup, 'barcode'> = {
    name: 'Rolled oats',
    quantityText: '1 kg',
    category: 'cereals',
  };
  callCount = 0;

  async lookUpProduct(barcode: string): Promise<LookupResult> {
    this.callCount += 1;
    if (this.status !== 'found') return { status: this.status };
    return { status: 'found', product: { ...this.product, barcode } };
  }
}

import type { ProductLookup } from '../../domain/items/productLookup';

export type LookupFailure =
  | 'notFound'
  | 'timeout'
  | 'offline'
  | 'rateLimited'
  | 'malformed'
  | 'serverError';

export type LookupResult =
  { status: 'found'; product: ProductLookup } | { status: LookupFailure };

export interface ProductLookupService {
  /** Sends one request for a normalised `barcode`. Never rejects and never retries. */
  lookUpProduct(barcode: string): Promise<LookupResult>;
}

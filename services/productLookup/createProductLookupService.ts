import axios from 'axios';
import { parseProductResponse, PRODUCT_FIELDS } from './parseProductResponse';
import type { ProductLookupService } from './ProductLookupService';

const LOOKUP_TIMEOUT_MS = 8000;

type ProductLookupOptions = {
  /** The origin of an Open Food Facts server. */
  baseUrl: string;
  /** Open Food Facts asks for the form `AppName/Version (contact email)`. */
  userAgent: string;
};

export function createProductLookupService({
  baseUrl,
  userAgent,
}: ProductLookupOptions): ProductLookupService {
  // A function, so that axios and the response's schema load at the first lookup and not at launch.
  const createClient = () =>
    axios.create({
      baseURL: baseUrl,
      headers: { 'User-Agent': userAgent },
      // Without product_type=all, soap and pet food answer 404.
      params: { fields: PRODUCT_FIELDS.join(','), product_type: 'all' },
      validateStatus: () => true,
    });

  return {
    async lookUpProduct(barcode) {
      // The axios `timeout` option is unsuitable: React Native reports it as a
      // network error on Android, and restarts it with each packet on iOS.
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
      try {
        const response = await createClient().get<unknown>(
          `/api/v2/product/${encodeURIComponent(barcode)}.json`,
          { signal: controller.signal },
        );
        return parseProductResponse(barcode, response);
      } catch {
        return { status: controller.signal.aborted ? 'timeout' : 'offline' };
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}

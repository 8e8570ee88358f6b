import app from '../app.json';
import { createBillingService } from './billing/createBillingService';
import { createCameraService } from './camera/createCameraService';
import { createClock } from './clock/createClock';
import { createDatePickerService } from './datePicker/createDatePickerService';
import { createFileService } from './files/createFileService';
import { createLinkService } from './links/createLinkService';
import { createLocaleService } from './locale/createLocaleService';
import { createProductLookupService } from './productLookup/createProductLookupService';
import { createReceiptOcr } from './receiptOcr/createReceiptOcr';
import { createReminderService } from './reminders/createReminderService';
import type { Services } from './Services';
import { createSplashService } from './splash/createSplashService';
import { createStorageService } from './storage/createStorageService';

/** Open Food Facts asks for `Name/Version (contact email)`. The publisher sets `contactEmail` in app.json. */
function formatUserAgent(): string {
  const product = `${app.name}/${app.version}`;
  return app.contactEmail ? `${product} (${app.contactEmail})` : product;
}

/** Creates the real services. Call it once, at module scope of an entry point. */
export function createServices(): Services {
  const clock = createClock();
  const files = createFileService();
  const storage = createStorageService();
  return {
    billing: createBillingService({ storage, clock }),
    camera: createCameraService(),
    clock,
    datePicker: createDatePickerService(),
    files,
    links: createLinkService(),
    locale: createLocaleService(),
    productLookup: createProductLookupService({
      baseUrl: 'https://world.openfoodfacts.org',
      userAgent: formatUserAgent(),
    }),
    receiptOcr: createReceiptOcr(files.deleteFile),
    reminders: createReminderService(),
    splash: createSplashService(),
    storage,
  };
}

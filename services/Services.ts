import type { BillingService } from './billing/BillingService';
import type { CameraService } from './camera/CameraService';
import type { Clock } from './clock/Clock';
import type { DatePickerService } from './datePicker/DatePickerService';
import type { FileService } from './files/FileService';
import type { LinkService } from './links/LinkService';
import type { LocaleService } from './locale/LocaleService';
import type { ProductLookupService } from './productLookup/ProductLookupService';
import type { ReceiptOcr } from './receiptOcr/ReceiptOcr';
import type { ReminderService } from './reminders/ReminderService';
import type { SplashService } from './splash/SplashService';
import type { StorageService } from './storage/StorageService';

/** Every capability outside the app. An entry point creates them and passes them to `App`. */
export type Services = {
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  datePicker: DatePickerService;
  files: FileService;
  links: LinkService;
  locale: LocaleService;
  productLookup: ProductLookupService;
  receiptOcr: ReceiptOcr;
  reminders: ReminderService;
  splash: SplashService;
  storage: StorageService;
};

import { toCalendarDate } from '../../domain/common/dates';
import { SAMPLE_SCANS } from '../samples/sampleScans';
import type { PreviewServices } from './createPreviewServices';

/** A setting of a stand-in. The panel shows it, and the query parameter `name` sets it. */
export type Control = {
  name: string;
  label: string;
  /** Absent for a date. */
  options?: string[];
  getValue(): string;
  setValue(value: string): unknown;
};

function createFieldControl<Target extends object>(
  name: string,
  label: string,
  target: Target,
  field: keyof Target,
  options: string[],
): Control {
  return {
    name,
    label,
    options,
    getValue: () => String(target[field]),
    setValue: value => Object.assign(target, { [field]: value }),
  };
}

export function createControls(services: PreviewServices): Control[] {
  const {
    billing,
    camera,
    clock,
    locale,
    productLookup,
    receiptOcr,
    reminders,
  } = services;
  const sampleReceiptLines = receiptOcr.lines;
  return [
    {
      name: 'date',
      label: 'Date',
      getValue: () => toCalendarDate(clock.getNow()),
      setValue: date => clock.setDate(date),
    },
    {
      name: 'billing',
      label: 'Subscription',
      options: ['none', 'trial', 'active', 'lapsed'],
      getValue: () => billing.subscription,
      setValue: value =>
        billing.assignSubscription(value as typeof billing.subscription),
    },
    createFieldControl('store', 'App store', billing, 'behavior', [
      'normal',
      'slow',
      'unreachable',
      'refused',
      'cancelled',
      'pending',
    ]),
    createFieldControl('lookup', 'Barcode lookup', productLookup, 'status', [
      'found',
      'notFound',
      'timeout',
      'offline',
      'rateLimited',
      'malformed',
      'serverError',
    ]),
    {
      name: 'camera',
      label: 'Camera',
      options: ['granted', 'notDetermined', 'denied', 'restricted', 'absent'],
      getValue: () =>
        camera.isBackCameraPresent ? camera.permissionStatus : 'absent',
      setValue: value =>
        Object.assign(camera, {
          isBackCameraPresent: value !== 'absent',
          permissionStatus: value === 'absent' ? 'granted' : value,
        }),
    },
    {
      name: 'code',
      label: 'Code in view',
      options: Object.keys(SAMPLE_SCANS),
      getValue: () =>
        Object.keys(SAMPLE_SCANS).find(
          name => SAMPLE_SCANS[name]?.code === camera.defaultScan.code,
        ) ?? '',
      setValue: name =>
        Object.assign(camera, {
          defaultScan: SAMPLE_SCANS[name] ?? camera.defaultScan,
        }),
    },
    {
      name: 'receipt',
      label: 'Receipt photo',
      options: ['readable', 'blank', 'failed'],
      getValue() {
        if (receiptOcr.failure) return 'failed';
        return receiptOcr.lines.length > 0 ? 'readable' : 'blank';
      },
      setValue(value) {
        receiptOcr.lines = value === 'blank' ? [] : sampleReceiptLines;
        receiptOcr.failure =
          value === 'failed'
            ? new Error('Simulated recognition failure')
            : null;
      },
    },
    createFieldControl(
      'notifications',
      'Notifications',
      reminders,
      'permissionStatus',
      ['notDetermined', 'granted', 'denied'],
    ),
    {
      name: 'locale',
      label: 'Locale',
      options: ['en-US', 'en-GB', 'es-ES', 'es-MX', 'de-DE', 'fr-FR', 'it-IT'],
      getValue: () => locale.languageTags[0] ?? '',
      setValue(tag) {
        locale.setLocale(tag);
        // The app reads the locale when it returns to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    createFieldControl('region', 'Region', locale, 'regionCode', ['US', 'GB']),
    createFieldControl(
      'currency',
      'Currency at setup',
      locale,
      'currencyCode',
      ['USD', 'GBP', 'EUR', 'JPY', 'IDR'],
    ),
  ];
}

import type { Clock } from '../services/clock/Clock';
import { FakeLookup } from '../test/FakeLookup';
import { FakeOcr } from '../test/FakeOcr';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './standIns/FakeCamera';
import { FakeDatePicker } from './standIns/FakeDatePicker';
import { FakeFiles } from './standIns/FakeFiles';
import { FakeLinks } from './standIns/FakeLinks';
import { FakeLocale } from './standIns/FakeLocale';
import { FakeReminders } from './standIns/FakeReminders';
import { FakeSplash } from './standIns/FakeSplash';
import { FakeStorage } from './standIns/FakeStorage';

export function createFakeServices<ClockType extends Clock>(clock: ClockType) {
  return {
    billing: new FakeBilling(clock),
    camera: new FakeCamera(),
    clock,
    datePicker: new FakeDatePicker(),
    files: new FakeFiles(),
    links: new FakeLinks(),
    locale: new FakeLocale(),
    productLookup: new FakeLookup(),
    receiptOcr: new FakeOcr(),
    reminders: new FakeReminders(),
    splash: new FakeSplash(),
    storage: new FakeStorage(),
  };
}

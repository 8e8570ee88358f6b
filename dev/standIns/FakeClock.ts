import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../services/clock/Clock';

export class FakeClock implements Clock {
  now: Date;

  constructor(now: Date) {
    this.now = now;
  }

  getNow() {
    return new Date(this.now);
  }

  advanceDays(dayCount: number) {
    this.now = addDays(this.now, dayCount);
  }
}

import { addDays } from 'date-fns/addDays';
import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../../domain/common/dates';
import type { Clock } from '../../services/clock/Clock';

/** The real time of day, on a date that can be set. */
export class PreviewClock implements Clock {
  private dayOffset = 0;

  getNow() {
    return addDays(new Date(), this.dayOffset);
  }

  setDate(date: CalendarDate) {
    this.dayOffset = countDaysBetween(toCalendarDate(new Date()), date);
  }
}

import { formatFloridaDate } from './calendar-date.js';

/** The only source of the current time. Tests inject a subclass. */
export class Clock {
  getNow(): Date {
    return new Date();
  }

  /** Returns today's date in America/New_York as YYYY-MM-DD. */
  getToday(): string {
    return formatFloridaDate(this.getNow());
  }
}

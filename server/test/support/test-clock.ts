import { add, type Duration } from 'date-fns';
import { Clock } from '../../src/common/clock.js';

const START_TIME = '2027-01-15T12:00:00-05:00';

/** Stands still at 2027-01-15, noon in Florida, until a test moves it. */
export class TestClock extends Clock {
  private now = new Date(START_TIME);

  override getNow(): Date {
    return this.now;
  }

  setTime(timestamp: string): void {
    this.now = new Date(timestamp);
  }

  advanceTime(duration: Duration): void {
    this.now = add(this.now, duration);
  }

  resetTime(): void {
    this.setTime(START_TIME);
  }
}

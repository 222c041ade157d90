import { describe, expect, it } from 'vitest';
import { addToDate, countDaysBetween, formatFloridaDate } from '../../src/common/calendar-date.js';

describe('calendar dates', () => {
  it('changes the Florida date at midnight in New York', () => {
    const instants = ['2027-03-02T04:59:00Z', '2027-03-02T05:00:00Z'];

    expect(instants.map((instant) => formatFloridaDate(new Date(instant)))).toEqual(['2027-03-01', '2027-03-02']);
  });

  it('ends a month addition on the last day of a shorter month', () => {
    expect(addToDate('2027-01-31', { months: 1 })).toBe('2027-02-28');
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });
});

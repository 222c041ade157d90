import { expect, test } from '@playwright/test';

import { formatCalendarDate, parseDate } from '@/lib/calendar-date';
import { formatDate } from '@/lib/format-date';

// These run here, without a browser, because Jest's sandbox cannot change the process time zone.
const OFFSETS_BY_TIME_ZONE = { 'America/New_York': 300, UTC: 0, 'Asia/Tokyo': -540 };
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test.afterEach(() => {
  process.env.TZ = initialTimeZone;
});

for (const [timeZone, expectedOffset] of Object.entries(OFFSETS_BY_TIME_ZONE)) {
  test(`the date 2027-03-01 is March 1 in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const now = new Date('2027-03-02T04:59:00Z');

    expect(now.getTimezoneOffset()).toBe(expectedOffset);
    expect(formatDate('2027-03-01', 'long', 'en', now)).toBe('March 1, 2027');
    expect(formatCalendarDate(parseDate('2027-03-01'))).toBe('2027-03-01');
  });
}

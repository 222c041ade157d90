import { formatCappedCount } from './format-number';

it.each([
  [0, '0'],
  [99, '99'],
  [100, '99+'],
])('formats the capped count %i as %s', (count, expectedText) => {
  expect(formatCappedCount(count)).toBe(expectedText);
});

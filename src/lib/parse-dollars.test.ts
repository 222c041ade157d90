import fc from 'fast-check';

import { formatDollars, formatNumber } from './format-number';
import { parseDollars } from './parse-dollars';

describe('parseDollars', () => {
  it.each(['4200', '4,200', '$4200', ' $ 4,200 ', '4200.00'])('reads %j as 4200', (text) => {
    expect(parseDollars(text)).toBe(4200);
  });

  it.each(['', '4.200', '4.000', '4200.50', '42,00', '4,2000', '4 200', '-4200', '4.2k', '4e3'])(
    'refuses %j',
    (text) => {
      expect(parseDollars(text)).toBeNull();
    },
  );

  it('reads every amount that the app formats', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.constantFrom(formatDollars, formatNumber, String), (amount, format) => {
        expect(parseDollars(format(amount))).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';

import { buildDownloadedFacility } from '../../test/factories/directory';
import { decodeFacilities, encodeFacilities } from './directory-encoding';

describe('directory encoding', () => {
  it('restores any facilities, sorted by search text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 9 }), (names) => {
        const facilities = names.map((name, index) => buildDownloadedFacility({ name, searchText: String(index) }));
        expect(decodeFacilities(encodeFacilities([...facilities].reverse()), '2027-01-10')).toEqual(facilities);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['licensed', '2027-03-01', 'licensed'],
    ['licensed', '2027-03-02', 'date_passed'],
    ['renewal_in_review', '2027-03-02', 'renewal_in_review'],
  ] as const)(
    'shows a stored %s license that ends on March 1, on %s, as %s',
    (licenseDisplayCode, today, expectedCode) => {
      const text = encodeFacilities([buildDownloadedFacility({ licenseDisplayCode, licenseExpires: '2027-03-01' })]);

      expect(decodeFacilities(text, today)).toMatchObject([{ licenseDisplayCode: expectedCode }]);
    },
  );
});

import fc from 'fast-check';

import { buildDownloadedFacility } from '../../test/factories/directory';
import { buildVCard } from './vcard';

describe('buildVCard', () => {
  it('escapes separators and line breaks, so that a name adds no property', () => {
    const card = buildVCard(buildDownloadedFacility({ name: 'A, B; C\\D\r\nTEL:911', street: '1 Oak St; Unit 2' }), '');

    expect(card.split('\r\n')).toEqual(
      expect.arrayContaining([
        'FN:A\\, B\\; C\\\\D\\nTEL:911',
        'ADR;TYPE=WORK:;;1 Oak St\\; Unit 2;Hialeah;FL;33012;USA',
      ]),
    );
  });

  it('has no TEL property for a facility without a phone', () => {
    expect(buildVCard(buildDownloadedFacility({ phone: null }), '')).not.toContain('TEL');
  });

  it('folds any text into lines of at most 75 octets that unfold to the same text', () => {
    const noteArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', 'ñ', '€', '🌴'), maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(noteArbitrary, (note) => {
        const card = Buffer.from(buildVCard(buildDownloadedFacility(), note)).toString();
        expect(Math.max(...card.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
        expect(card.replaceAll('\r\n ', '')).toContain(`\r\nNOTE:${note}\r\n`);
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';

import { getExcerpt } from './excerpt';

describe('getExcerpt', () => {
  it('leaves text of 280 characters whole', () => {
    expect(getExcerpt('a'.repeat(280))).toBe('a'.repeat(280));
  });

  it('cuts long text at a word', () => {
    expect(getExcerpt('garden '.repeat(60))).toMatch(/^(garden )+garden…$/);
  });

  it('truncates text with many short lines', () => {
    expect(getExcerpt('1\n2\n3\n4\n5\n6\n7\n8\n9')).toBe('1\n2\n3\n4\n5…');
  });

  it('returns a prefix of long text that splits no character', () => {
    const longText = fc.string({ unit: 'binary', minLength: 281, maxLength: 600 });
    const property = fc.property(longText, (text) => {
      const characters = Array.from(getExcerpt(text).slice(0, -1));

      expect(characters).toEqual(Array.from(text).slice(0, Math.min(characters.length, 200)));
    });
    fc.assert(property, { seed: 1 });
  });
});

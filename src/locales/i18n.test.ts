import { i18n } from './i18n';

beforeAll(() => {
  // Hermes has no Intl.PluralRules.
  Object.assign(Intl, { PluralRules: undefined });
});

it.each([
  ['en', 0, '0 beds'],
  ['en', 1, '1 bed'],
  ['es', 1, '1 cama'],
  ['es', 2, '2 camas'],
])('pluralizes in %s for count %d without Intl.PluralRules', (language, count, expectedText) => {
  expect(i18n.t('common.beds', { count, lng: language })).toBe(expectedText);
});

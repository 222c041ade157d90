import { en } from './en';
import { es } from './es';

/** Returns the distinct placeholders of each string in `strings`, by dotted key. */
function listPlaceholders(strings: object, prefix = ''): [key: string, placeholders: string[]][] {
  return Object.entries(strings).flatMap(([name, value]: [string, string | object]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${name}.`);
    return [[prefix + name, [...new Set(value.match(/{{.*?}}/g))].sort()]];
  });
}

it('gives each Spanish string the placeholders of its English one', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(Object.fromEntries(listPlaceholders(en)));
});

import { createInstance } from 'i18next';

import { getApiFailure, type FailureCode } from '@/api/api-failure';
import { formatNumber } from '@/lib/format-number';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  initAsync: false,
  // There is one namespace. With the default, each lookup tests whether its key is a sentence that holds a colon.
  nsSeparator: false,
  // React Native renders strings as text, so nothing needs HTML escaping.
  interpolation: { escapeValue: false },
});

// The default formatter would write Spanish numbers as in Spain.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));

export function translateFailure(code: FailureCode): string {
  // A newer server can send a code that this version has no text for.
  return i18n.t([`problems.${code}`, 'problems.unexpected']);
}

/** Translates what a query or mutation threw, preferring its first field error. */
export function translateError(error: unknown): string {
  const { code, fieldErrors } = getApiFailure(error);
  return translateFailure(fieldErrors[0]?.code ?? code);
}

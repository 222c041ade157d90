import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/api/generated/types.gen';
import { i18n } from '@/locales/i18n';
import { usePreferences } from '@/stores/preferences';

export function useLanguage(): Language {
  const preference = usePreferences((preferences) => preferences.language);
  const [systemLocale] = useLocales();
  if (preference !== 'system') return preference;
  return systemLocale.languageCode === 'es' ? 'es' : 'en';
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

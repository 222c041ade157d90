import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

/** Shows in every language but English, since the library is not translated. */
export function EnglishContentNote() {
  const { t, i18n } = useTranslation();
  return i18n.language === 'en' ? null : <Banner tone="neutral" icon="language" message={t('library.englishOnly')} />;
}

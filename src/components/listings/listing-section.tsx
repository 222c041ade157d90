import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated/types.gen';
import { LabeledValue } from '@/components/directory/labeled-value';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { formatPhone } from '@/lib/format-number';

export function ListingSection({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const openUrl = useOpenUrl();
  const { description, phone, website, languages, paymentTypes, updatedAt } = listing;
  return (
    <Section title={t('listings.about')}>
      <RowGroup>
        <LabeledValue label={t('listings.providedBy', { date: formatDate(updatedAt) })} value={description} />
        {languages.length > 0 && (
          <LabeledValue
            label={t('listings.languages')}
            value={languages.map((language) => t(`listings.languageNames.${language}`)).join(', ')}
          />
        )}
        {paymentTypes.length > 0 && (
          <LabeledValue
            label={t('listings.payment')}
            value={paymentTypes.map((type) => t(`listings.paymentNames.${type}`)).join(', ')}
          />
        )}
        {phone ? (
          <Row
            leading={<IconSquare icon="phone" />}
            title={formatPhone(phone)}
            subtitle={t('listings.phone')}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ) : null}
        {website ? (
          <Row
            leading={<IconSquare icon="language" tone="violet" />}
            title={website.replace('https://', '')}
            subtitle={t('listings.website')}
            onPress={() => openUrl(website)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}

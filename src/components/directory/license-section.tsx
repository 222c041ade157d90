import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facility } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';

import { LabeledValue } from './labeled-value';
import { LicenseBadge } from './license-badge';

export function LicenseSection({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { licenseExpires, specialties } = facility;

  function formatSpecialties(): string {
    if (specialties === null) return t('directory.notRecordedDetail');
    if (specialties.length === 0) return t('directory.noSpecialties');
    return specialties.map((specialty) => t(`directory.specialtyNames.${specialty}`)).join('\n');
  }

  return (
    <Section title={t('directory.license')}>
      <RowGroup>
        <View className="items-start gap-2 py-3.5">
          <LicenseBadge facility={facility} />
          <Text>{t(`directory.licenseMeanings.${facility.licenseDisplayCode}`)}</Text>
          <Text variant="caption" color="muted">
            {t('directory.licenseSource', { date: formatDate(facility.listAsOf, 'long') })}
          </Text>
        </View>
        <LabeledValue label={t('directory.licenseNumber')} value={facility.licenseNumber} />
        {licenseExpires ? (
          <LabeledValue label={t('directory.licenseExpires')} value={formatDate(licenseExpires, 'long')} />
        ) : null}
        <LabeledValue label={t('directory.capacity')} value={t('common.beds', { count: facility.beds })} />
        <LabeledValue label={t('directory.specialtyTitle')} value={formatSpecialties()} />
      </RowGroup>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { LicenseBadge } from '@/components/directory/license-badge';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { formatPhone } from '@/lib/format-number';

import { FactRow } from '@/components/ui/fact-row';

/** What is on file for a facility's license. `hasContactDetails` adds what a moderator needs to reach the facility. */
export function StateRecord({ facility, hasContactDetails }: { facility: Facility; hasContactDetails?: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { licenseNumber, licenseExpires, specialties, street, city, phone, listAsOf } = facility;
  const notRecorded = t('directory.specialtyNames.not_recorded');
  const specialtyNames = specialties?.map((specialty) => t(`directory.specialtyShortNames.${specialty}`)).join(', ');
  return (
    <Section title={t('claims.record.title')}>
      <RowGroup>
        <FactRow label={t('directory.licenseNumber')} value={licenseNumber} />
        <FactRow label={t('claims.record.status')}>
          <LicenseBadge facility={facility} />
        </FactRow>
        <FactRow
          label={t('directory.licenseExpires')}
          value={licenseExpires ? formatDate(licenseExpires, 'medium') : notRecorded}
        />
        <FactRow
          label={t('directory.specialtyTitle')}
          value={specialtyNames === '' ? t('directory.noSpecialties') : (specialtyNames ?? notRecorded)}
        />
        {hasContactDetails && <FactRow label={t('directory.address')} value={`${street}, ${city}`} />}
        {hasContactDetails && <FactRow label={t('directory.phone')} value={phone ? formatPhone(phone) : notRecorded} />}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t('directory.listAsOf', { date: formatDate(listAsOf) })}
      </Text>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import type { VerifiableDates } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { useDateFormat } from '@/hooks/common/use-date-format';

interface VerifiedDateFieldProps {
  dates: VerifiableDates | null;
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function VerifiedDateField({ dates, value, onChange }: VerifiedDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  if (!dates) return <Banner tone="neutral" message={t('problems.license_not_verifiable')} />;
  return (
    <>
      <DateField
        {...dates}
        label={t('moderation.license.verifiedDate')}
        hint={t('moderation.license.verifiedDateHint', { date: formatDate(dates.maximumDate, 'medium') })}
        value={value}
        onChange={onChange}
      />
      {value ? (
        <Button
          variant="link"
          size="small"
          label={t('moderation.license.clearDate')}
          onPress={() => onChange(undefined)}
        />
      ) : null}
    </>
  );
}

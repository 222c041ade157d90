import { useTranslation } from 'react-i18next';

import { CountySchema } from '@/api/generated/schemas.gen';
import type { County, CountyCount } from '@/api/generated/types.gen';
import { FilterChip } from '@/components/ui/filter-chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';

interface CountyFilterChipProps {
  value: County | undefined;
  onChange: (county: County | undefined) => void;
  /** Shows the number of facilities under each county, and leaves out the counties with none. */
  counts?: CountyCount[];
}

export function CountyFilterChip({ value, onChange, counts }: CountyFilterChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = counts
    ?.filter(({ facilityCount }) => facilityCount > 0)
    .map(({ county, facilityCount }) => ({
      value: county,
      label: county,
      description: t('directory.facilityCount', { count: facilityCount }),
    }));
  return (
    <>
      <FilterChip
        label={t('directory.county')}
        valueLabel={value}
        onPress={sheet.open}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('directory.county')}
        options={options ?? CountySchema.enum.map((county) => ({ value: county, label: county }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

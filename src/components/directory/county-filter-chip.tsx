import { useTranslation } from 'react-i18next';

import { CountySchema } from '@/api/generated/schemas.gen';
import type { County, CountyCount } from '@/api/generated/types.gen';
import { OptionFilterChip } from '@/components/ui/option-filter-chip';

export interface CountyFilterChipProps {
  value: County | undefined;
  onChange: (county: County | undefined) => void;
  /** Shows the number of facilities under each county, and leaves out the counties with none. */
  counts?: CountyCount[];
}

export function CountyFilterChip({ value, onChange, counts }: CountyFilterChipProps) {
  const { t } = useTranslation();
  const options = counts
    ?.filter(({ county, facilityCount }) => facilityCount > 0 || county === value)
    .map(({ county, facilityCount }) => ({
      value: county,
      label: county,
      description: t('directory.facilityCount', { count: facilityCount }),
    }));
  return (
    <OptionFilterChip
      label={t('directory.county')}
      options={options ?? CountySchema.enum.map((county) => ({ value: county, label: county }))}
      value={value}
      onChange={onChange}
    />
  );
}

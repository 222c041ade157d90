import { useTranslation } from 'react-i18next';

import { RoomTypeSchema } from '@/api/generated/schemas.gen';
import { CountyFilterChip } from '@/components/directory/county-filter-chip';
import { FilterChipRow } from '@/components/ui/filter-chip';
import { OptionFilterChip } from '@/components/ui/option-filter-chip';
import type { RoomFilters } from '@/hooks/rooms/use-room-posts';
import { formatDollars } from '@/lib/format-number';

const MAX_RATES = [2000, 2500, 3000, 3500, 4000, 5000, 6000, 8000];

export function RoomFilterChips({
  filters,
  onChange,
}: {
  filters: RoomFilters;
  onChange: (filters: RoomFilters) => void;
}) {
  const { t } = useTranslation();
  return (
    <FilterChipRow>
      <CountyFilterChip value={filters.county} onChange={(county) => onChange({ ...filters, county })} />
      <OptionFilterChip
        label={t('rooms.roomType')}
        options={RoomTypeSchema.enum.map((value) => ({ value, label: t(`rooms.roomTypes.${value}`) }))}
        value={filters.roomType}
        onChange={(roomType) => onChange({ ...filters, roomType })}
      />
      <OptionFilterChip
        label={t('rooms.price')}
        message={t('rooms.priceMessage')}
        options={MAX_RATES.map((value) => ({ value, label: t('rooms.upTo', { rate: formatDollars(value) }) }))}
        value={filters.maxRate}
        onChange={(maxRate) => onChange({ ...filters, maxRate })}
      />
    </FilterChipRow>
  );
}

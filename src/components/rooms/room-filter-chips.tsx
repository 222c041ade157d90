import { useTranslation } from 'react-i18next';

import { RoomTypeSchema } from '@/api/generated/schemas.gen';
import { CountyFilterChip } from '@/components/directory/county-filter-chip';
import { FilterChip, FilterChipRow } from '@/components/ui/filter-chip';
import { OptionSheet, type Option } from '@/components/ui/option-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import type { RoomFilters } from '@/hooks/rooms/use-room-posts';
import { formatDollars } from '@/lib/format-number';

const MAX_RATES = [2000, 2500, 3000, 3500, 4000, 5000, 6000, 8000];

interface OptionChipProps<Value> {
  label: string;
  message?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionChip<Value extends string | number>({ label, ...sheetProps }: OptionChipProps<Value>) {
  const sheet = useDisclosure();
  const { options, value, onChange } = sheetProps;
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip label={label} valueLabel={valueLabel} onPress={sheet.open} onClear={() => onChange(undefined)} />
      <OptionSheet {...sheetProps} isOpen={sheet.isOpen} onClose={sheet.close} title={label} />
    </>
  );
}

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
      <OptionChip
        label={t('rooms.roomType')}
        options={RoomTypeSchema.enum.map((value) => ({ value, label: t(`rooms.roomTypes.${value}`) }))}
        value={filters.roomType}
        onChange={(roomType) => onChange({ ...filters, roomType })}
      />
      <OptionChip
        label={t('rooms.price')}
        message={t('rooms.priceMessage')}
        options={MAX_RATES.map((value) => ({ value, label: t('rooms.upTo', { rate: formatDollars(value) }) }))}
        value={filters.maxRate}
        onChange={(maxRate) => onChange({ ...filters, maxRate })}
      />
    </FilterChipRow>
  );
}

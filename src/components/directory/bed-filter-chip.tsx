import { useTranslation } from 'react-i18next';

import { OptionFilterChip } from '@/components/ui/option-filter-chip';
import type { DirectorySearch } from '@/lib/search-directory';

type BedRange = Pick<DirectorySearch, 'minBeds' | 'maxBeds'>;

/** Florida's staffing rules change at 17 beds, and most homes have six or fewer. */
const BED_RANGES: BedRange[] = [
  { maxBeds: 6 },
  { minBeds: 7, maxBeds: 16 },
  { minBeds: 17, maxBeds: 49 },
  { minBeds: 50, maxBeds: 99 },
  { minBeds: 100 },
];

export function BedFilterChip({ value, onChange }: { value: BedRange; onChange: (range: BedRange) => void }) {
  const { t } = useTranslation();

  function formatRange({ minBeds, maxBeds }: BedRange): string {
    if (minBeds === undefined) return t('directory.bedsUpTo', { maxBeds });
    return maxBeds === undefined
      ? t('directory.bedsFrom', { minBeds })
      : t('directory.bedsBetween', { minBeds, maxBeds });
  }

  function selectRange(index: number | undefined) {
    const range = index === undefined ? undefined : BED_RANGES[index];
    onChange({ minBeds: range?.minBeds, maxBeds: range?.maxBeds });
  }

  const options = BED_RANGES.map((range, index) => ({ value: index, label: formatRange(range) }));
  const selectedIndex = BED_RANGES.findIndex(
    ({ minBeds, maxBeds }) => minBeds === value.minBeds && maxBeds === value.maxBeds,
  );
  return (
    <OptionFilterChip
      label={t('directory.beds')}
      title={t('directory.bedsTitle')}
      options={options}
      value={selectedIndex}
      onChange={selectRange}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui/filter-chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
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
  const sheet = useDisclosure();

  function formatRange({ minBeds, maxBeds }: BedRange): string {
    if (minBeds === undefined) return t('directory.bedsUpTo', { maxBeds });
    return maxBeds === undefined
      ? t('directory.bedsFrom', { minBeds })
      : t('directory.bedsBetween', { minBeds, maxBeds });
  }

  function selectRange(range?: BedRange) {
    onChange({ minBeds: range?.minBeds, maxBeds: range?.maxBeds });
  }

  const options = BED_RANGES.map((range, index) => ({ value: index, label: formatRange(range) }));
  const selectedIndex = BED_RANGES.findIndex(
    ({ minBeds, maxBeds }) => minBeds === value.minBeds && maxBeds === value.maxBeds,
  );
  return (
    <>
      <FilterChip
        label={t('directory.beds')}
        valueLabel={options[selectedIndex]?.label}
        onPress={sheet.open}
        onClear={() => selectRange()}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('directory.bedsTitle')}
        options={options}
        value={selectedIndex}
        onChange={(index) => selectRange(BED_RANGES[index])}
      />
    </>
  );
}

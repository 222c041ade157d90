import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '@/api/generated/types.gen';
import { FilterChipRow } from '@/components/ui/filter-chip';
import { ProgressCard } from '@/components/ui/progress-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDeferredQueuedEdits } from '@/hooks/common/use-edit-queue';
import type { DeriveChecklistState } from '@/hooks/library/use-checklist';
import { summarizeChecklist } from '@/lib/checklist-state';
import { joinClassNames } from '@/lib/class-names';
import { CHECKLIST_FILTERS, type ChecklistFilter } from '@/lib/library-rows';

interface FilterOptionProps {
  option: ChecklistFilter;
  count: number | null;
  isSelected: boolean;
  onSelect: (filter: ChecklistFilter) => void;
}

const FilterOption = memo(function FilterOption({ option, count, isSelected, onSelect }: FilterOptionProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      className={joinClassNames('min-h-11 justify-center rounded-full px-4', isSelected ? 'bg-accent' : 'bg-surface')}
    >
      <Text variant="detail" weight="semibold" color={isSelected ? 'on-accent' : 'text'}>
        {option === 'all' ? t('library.all') : [t(`library.statuses.${option}`), count].join(' · ')}
      </Text>
    </Touchable>
  );
});

interface ChecklistOverviewProps {
  items: LibraryItem[];
  deriveState: DeriveChecklistState;
  filter: ChecklistFilter;
  onFilterChange: (filter: ChecklistFilter) => void;
}

/** A facility's progress ring, and the filters with their counts. */
export function ChecklistOverview({ items, deriveState, filter, onFilterChange }: ChecklistOverviewProps) {
  const { t } = useTranslation();
  const edits = useDeferredQueuedEdits('checklist');
  const { doneCount, overdueCount, notApplicableCount, totalCount } = summarizeChecklist(items, (item) =>
    deriveState(item, edits),
  );
  const countsByFilter = {
    all: null,
    to_do: totalCount - doneCount,
    overdue: overdueCount,
    not_applicable: notApplicableCount,
  };
  return (
    <>
      <ProgressCard
        fraction={totalCount > 0 ? doneCount / totalCount : null}
        title={t('library.doneCount', { doneCount, totalCount })}
        message={overdueCount > 0 ? t('library.overdueAndShared', { count: overdueCount }) : t('library.shared')}
      />
      <FilterChipRow>
        {CHECKLIST_FILTERS.map((option) => (
          <FilterOption
            key={option}
            option={option}
            count={countsByFilter[option]}
            isSelected={option === filter}
            onSelect={onFilterChange}
          />
        ))}
      </FilterChipRow>
    </>
  );
}

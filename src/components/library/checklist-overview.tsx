import { useTranslation } from 'react-i18next';

import { FilterChipRow } from '@/components/ui/filter-chip';
import { ProgressCard } from '@/components/ui/progress-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ChecklistSummary } from '@/lib/checklist-state';
import { joinClassNames } from '@/lib/class-names';
import { CHECKLIST_FILTERS, type ChecklistFilter } from '@/lib/library-rows';

interface ChecklistOverviewProps {
  summary: ChecklistSummary;
  filter: ChecklistFilter;
  onFilterChange: (filter: ChecklistFilter) => void;
}

/** A facility's progress ring, and the filters with their counts. */
export function ChecklistOverview({ summary, filter, onFilterChange }: ChecklistOverviewProps) {
  const { t } = useTranslation();
  const { doneCount, overdueCount, notApplicableCount, totalCount } = summary;
  const countsByFilter = {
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
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === filter}
            onPress={() => onFilterChange(option)}
            className={joinClassNames(
              'min-h-11 justify-center rounded-full px-4',
              option === filter ? 'bg-accent' : 'bg-surface',
            )}
          >
            <Text variant="detail" weight="semibold" color={option === filter ? 'on-accent' : 'text'}>
              {option === 'all' ? t('library.all') : `${t(`library.statuses.${option}`)} · ${countsByFilter[option]}`}
            </Text>
          </Touchable>
        ))}
      </FilterChipRow>
    </>
  );
}

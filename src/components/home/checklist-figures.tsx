import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useChecklistSummary } from '@/hooks/library/use-checklist-summary';

/** The hero's "42 of 58 checklist items done". It opens the checklists. */
export function ChecklistFigures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useChecklistSummary();
  if (!summary?.totalCount) return null;
  return (
    <Touchable className="self-start" onPress={() => navigation.navigate('Library', { section: 'checklist' })}>
      <Text variant="display" color="on-accent">
        {summary.doneCount}
        <Text variant="heading" color="on-accent">
          {` ${t('home.ofTotal', { count: summary.totalCount })}`}
        </Text>
      </Text>
      <Text variant="detail" weight="semibold" color="on-accent">
        {t('home.itemsDone')}
      </Text>
    </Touchable>
  );
}

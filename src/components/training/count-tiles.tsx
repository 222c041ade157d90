import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssignmentFilter } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/theme';
import { useAssignmentCounts } from '@/hooks/training/use-assignment-counts';
import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';

const TILES = [
  { filter: 'complete', countKey: 'completeCount', color: 'success' },
  { filter: 'on_schedule', countKey: 'onScheduleCount', color: 'info' },
  { filter: 'overdue', countKey: 'overdueCount', color: 'danger' },
] as const;

interface CountTilesProps {
  workspaceId: string;
  value: AssignmentFilter | undefined;
  onChange: (filter: AssignmentFilter | undefined) => void;
}

/** Each tile also switches its filter on and off. */
export function CountTiles({ workspaceId, value, onChange }: CountTilesProps) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const counts = useAssignmentCounts(workspaceId).data;
  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row gap-2.5'}>
      {TILES.map(({ filter, countKey, color }) => (
        <Touchable
          key={filter}
          role="checkbox"
          aria-checked={filter === value}
          onPress={() => onChange(filter === value ? undefined : filter)}
          style={CARD_SHADOW}
          className={joinClassNames(
            'rounded-card border-2 bg-surface px-3 py-2.5',
            filter === value ? 'border-brand' : 'border-surface',
            isLargeText ? 'flex-row items-center gap-3' : 'flex-1',
          )}
        >
          <Text variant="title" color={counts?.[countKey] ? color : 'muted'}>
            {counts?.[countKey] ?? '–'}
          </Text>
          <Text variant="caption" color="muted" className="shrink">
            {t(`training.filters.${filter}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistChange, LibraryItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { CardSlice, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useQueuedEdits } from '@/hooks/common/use-edit-queue';
import type { DeriveChecklistState } from '@/hooks/library/use-checklist';
import type { ChecklistState } from '@/lib/checklist-state';
import { useAppearance } from '@/providers/appearance-provider';

import { ChecklistCaption } from './checklist-caption';
import { SourceChangedBadge } from './source-changed-badge';

const MARK_CLASS_NAME = 'w-14 items-center justify-center ps-1';

interface ChecklistRowProps {
  item: LibraryItem;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (item: LibraryItem, change: ChecklistChange) => void;
}

/** Memoized: new progress from the server renders only the rows that it changes. */
const RowContent = memo(function RowContent({
  item,
  isFirst,
  isLast,
  onEdit,
  ...state
}: ChecklistRowProps & ChecklistState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const isLocked = item.content === null;
  const isDone = state.status === 'done';
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View className="flex-row">
        {isLocked || state.status === 'not_applicable' ? (
          <View className={MARK_CLASS_NAME}>
            <Icon name={isLocked ? 'lock' : 'block'} size={26} color="muted" />
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            aria-label={item.title}
            onPress={() => onEdit(item, { field: 'done', value: !isDone })}
            className={MARK_CLASS_NAME}
          >
            <SelectionMark shape="checkbox" isSelected={isDone} />
          </Touchable>
        )}
        <Touchable
          onPress={() => navigation.navigate('LibraryItem', { itemId: item.id })}
          className="min-h-16 flex-1 flex-row items-center gap-2 py-3 pe-3.5"
        >
          <View className="flex-1">
            <Text variant="label">{item.title}</Text>
            {isLocked ? (
              <Text variant="caption" color="muted">
                {t(`library.tiers.${item.tier}`)}
              </Text>
            ) : (
              <ChecklistCaption state={state} isRecurring={item.recurrence !== null} />
            )}
            <SourceChangedBadge item={item} className="mt-1 self-start" />
          </View>
          {isLocked && !isLargeText ? (
            <Badge label={t('common.locked')} />
          ) : (
            <Icon name={state.isWaiting ? 'clock' : 'chevronRight'} size={20} color="muted" />
          )}
        </Touchable>
      </View>
      <View className="px-4">{!isLast && <Divider />}</View>
    </CardSlice>
  );
});

export function ChecklistRow({ deriveState, ...rowProps }: ChecklistRowProps & { deriveState: DeriveChecklistState }) {
  const edits = useQueuedEdits('checklist', ({ payload }) => payload.itemId === rowProps.item.id);
  return <RowContent {...rowProps} {...deriveState(rowProps.item, edits)} />;
}

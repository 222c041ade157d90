import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CaseKindSchema } from '@/api/generated/schemas.gen';
import type { CaseKind } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCaseCounts } from '@/hooks/moderation/use-case-counts';
import { joinClassNames } from '@/lib/class-names';
import { formatCappedCount } from '@/lib/format-number';
import { useAppearance } from '@/providers/appearance-provider';

/** The number of open cases of each kind. Each figure selects its list. */
export function CaseKindTabs({ value, onChange }: { value: CaseKind; onChange: (kind: CaseKind) => void }) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const counts = useCaseCounts().data;
  return (
    <View role="tablist" className={joinClassNames('rounded-hero bg-inverse p-2', !isLargeText && 'flex-row')}>
      {CaseKindSchema.enum.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? 'on-accent' : 'on-inverse';
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(kind)}
            className={joinClassNames(
              'items-center rounded-control',
              isLargeText ? 'flex-row gap-3 px-3 py-1' : 'flex-1 py-3',
              isSelected && 'bg-accent',
            )}
          >
            <Text variant="title" color={color}>
              {counts ? formatCappedCount(counts[kind]) : '–'}
            </Text>
            <Text variant="micro" color={color}>
              {t(`moderation.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

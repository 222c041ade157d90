import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';

/** The part of an item that shows even when it is locked. */
export function ItemHeading({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { title, summary, appliesTo, recurrence, act, effectiveOn } = item;
  return (
    <View className="gap-2">
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      <Text color="muted">{summary}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {appliesTo && <Badge tone="violet" icon="facility" label={t('library.appliesTo', { appliesTo })} />}
        {recurrence && (
          <Badge tone="info" icon="repeat" label={t(`library.every.${recurrence.unit}`, { count: recurrence.count })} />
        )}
        {act && <Badge tone="info" icon="gavel" label={act} />}
        {effectiveOn && (
          <Badge tone="violet" label={t('library.effective', { date: formatDate(effectiveOn, 'medium') })} />
        )}
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useAppearance } from '@/providers/appearance-provider';

import { SourceChangedBadge } from './source-changed-badge';

const GUIDE_ICON = { icon: 'book', tone: 'success' } as const;
const LAW_WATCH_ICON = { icon: 'gavel', tone: 'info' } as const;
const LOCKED_ICON = { icon: 'lock', tone: 'neutral' } as const;

/** A survey guide or a Law Watch entry in a list. */
export function ArticleCard({ item, isUnread }: { item: LibraryItem; isUnread: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { isLargeText } = useAppearance();
  const { id, section, title, summary, tier, effectiveOn, content } = item;
  const sectionIcon = section === 'lawwatch' ? LAW_WATCH_ICON : GUIDE_ICON;
  return (
    <View className="pb-2.5">
      <Card className="flex-row items-start gap-3" onPress={() => navigation.navigate('LibraryItem', { itemId: id })}>
        {!isLargeText && <IconSquare {...(content ? sectionIcon : LOCKED_ICON)} />}
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="detail" color="muted" className="mt-0.5">
            {summary}
          </Text>
          <View className="flex-row flex-wrap gap-x-1.5">
            {isUnread && <Badge tone="info" label={t('library.new')} className="mt-2" />}
            {effectiveOn && (
              <Badge label={t('library.effective', { date: formatDate(effectiveOn, 'medium') })} className="mt-2" />
            )}
            {!content && <Badge label={`${t('common.locked')} · ${t(`library.tiers.${tier}`)}`} className="mt-2" />}
            <SourceChangedBadge item={item} className="mt-2" />
          </View>
        </View>
      </Card>
    </View>
  );
}

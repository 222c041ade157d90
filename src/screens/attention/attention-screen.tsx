import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AttentionCard } from '@/components/attention/attention-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAttentionItems } from '@/hooks/attention/use-attention-items';

export function AttentionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attention = useAttentionItems();
  return (
    <Screen
      title={t('attention.title')}
      action={
        <IconButton icon="alarm" label={t('home.tiles.reminders')} onPress={() => navigation.navigate('Reminders')} />
      }
    >
      <QueryList
        query={attention}
        getKey={({ key }) => key}
        renderItem={(item) => <AttentionCard item={item} />}
        emptyState={
          <EmptyState
            illustration="done"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
            action={{ label: t('attention.openLibrary'), onPress: () => navigation.navigate('Library') }}
          />
        }
        footer={
          attention.data && (
            <>
              <Text variant="caption" color="muted" className="text-center">
                {t('attention.notice')}
              </Text>
              <LastSyncedText syncedAtMs={attention.syncedAtMs} />
            </>
          )
        }
      />
    </Screen>
  );
}

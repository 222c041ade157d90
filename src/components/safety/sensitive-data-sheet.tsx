import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { SensitiveDataCheck } from '@/hooks/safety/use-sensitive-data-check';

const MAX_VISIBLE_MATCHES = 4;

export function SensitiveDataSheet({ check }: { check: SensitiveDataCheck }) {
  const { t } = useTranslation();
  const { matches, confirmSend, cancelSend } = check;
  const hiddenCount = matches.length - MAX_VISIBLE_MATCHES;
  return (
    <Sheet isOpen={matches.length > 0} onClose={cancelSend} title={t('safety.sensitiveTitle')}>
      <Text color="muted">{t('safety.sensitiveMessage')}</Text>
      <View className="gap-3 rounded-control bg-warning-tint p-3.5">
        {matches.slice(0, MAX_VISIBLE_MATCHES).map(({ kind, text, index }) => (
          <View key={index} className="flex-row items-center gap-3">
            <Icon name="shield" color="warning" />
            <View className="flex-1">
              <Text variant="caption" color="warning">
                {t(`safety.sensitiveKinds.${kind}`)}
              </Text>
              <Text variant="label">{text}</Text>
            </View>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="warning">
            {t('safety.moreMatches', { count: hiddenCount })}
          </Text>
        )}
      </View>
      <View className="mt-2 gap-2.5">
        <Button label={t('common.edit')} icon="edit" onPress={cancelSend} />
        <Button label={t('safety.sendAnyway')} variant="secondary" onPress={confirmSend} />
      </View>
    </Sheet>
  );
}

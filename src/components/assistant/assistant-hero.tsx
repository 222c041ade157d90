import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppearance } from '@/providers/appearance-provider';

export function AssistantHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  return (
    <Card variant="inverse" className="gap-4">
      <View className="flex-row items-center gap-4">
        {!isLargeText && (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-inverse-raised">
            <Icon name="assistant" size={32} color="accent" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="heading" color="on-inverse">
            {t('assistant.heroTitle')}
          </Text>
          <Text variant="detail" color="on-inverse">
            {t('assistant.heroMessage')}
          </Text>
        </View>
      </View>
      <Button label={t('assistant.ask')} onPress={() => navigation.navigate('Conversation', {})} />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/artwork/logo';
import { WelcomeScene } from '@/components/artwork/welcome-scene';
import { LightStatusBar } from '@/components/auth/light-status-bar';
import { BottomBarMeter } from '@/components/ui/bottom-bar-meter';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/providers/language-provider';
import { updatePreferences } from '@/stores/preferences';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const language = useLanguage();

  return (
    <ScrollView className="bg-night" contentContainerClassName="grow" bounces={false}>
      <LightStatusBar />
      <View className="min-h-64 grow">
        <View className="absolute inset-0">
          <WelcomeScene />
        </View>
        <View className="flex-row flex-wrap items-center gap-3 px-5" style={{ paddingTop: insets.top + 16 }}>
          <Logo size={40} />
          <Text variant="subtitle" color="on-inverse" className="grow">
            Sabal
          </Text>
          <Button
            variant="inverse"
            size="pill"
            icon="language"
            label={t('auth.otherLanguage')}
            onPress={() => updatePreferences({ language: language === 'en' ? 'es' : 'en' })}
          />
        </View>
      </View>
      <View className="-mt-3 gap-2.5 px-5" style={{ paddingBottom: insets.bottom + 16 }}>
        <Text variant="title" role="heading" color="on-inverse">
          {t('auth.headline')}
        </Text>
        <Text color="on-inverse-muted" className="mb-2.5">
          {t('auth.tagline')}
        </Text>
        <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignIn', { isNewAccount: true })} />
        <Button
          variant="inverse"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn', { isNewAccount: false })}
        />
        <Button
          variant="inverseLink"
          icon="study"
          label={t('auth.trySample')}
          onPress={() => navigation.navigate('SampleQuiz')}
        />
        <BottomBarMeter />
      </View>
    </ScrollView>
  );
}

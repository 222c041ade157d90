import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeScene } from '@/components/artwork/welcome-scene';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { LightStatusBar } from './light-status-bar';

/** Keeps the submit button under the last input above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface AuthPanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The picture-and-panel layout of the sign-in steps. */
export function AuthPanel({ title, message, children }: AuthPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View className="flex-1 bg-surface">
      <LightStatusBar />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" bounces={false}>
        <View className="bg-night" style={{ height: insets.top + height * 0.33 }}>
          <WelcomeScene />
          <View className="absolute start-5" style={{ top: insets.top + 12 }}>
            <IconButton
              icon="arrowBack"
              label={t('common.back')}
              onPress={() => {
                navigation.goBack();
              }}
            />
          </View>
        </View>
        <View
          className="-mt-7 gap-5 rounded-t-[28px] bg-surface px-5 pt-7"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="gap-1.5">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <View className="absolute inset-x-0 top-0 bg-night opacity-60" style={{ height: insets.top }} />
    </View>
  );
}

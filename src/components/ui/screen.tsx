import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarMeter } from './bottom-bar-meter';
import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

const MAX_BAR_SCALE = 1.3;

interface ScreenFrameProps {
  /** A ScrollContent or a QueryList. */
  children: ReactNode;
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Added to the offline banner, such as "Posting needs a connection." */
  offlineDetail?: string;
  /** Shrinks the content when the keyboard opens, as a chat needs. A form scrolls instead. */
  isResizedByKeyboard?: boolean;
}

/** Safe areas, the offline banner and the footer, under any header. */
export function ScreenFrame({
  header,
  children,
  footer,
  offlineDetail,
  isResizedByKeyboard,
}: ScreenFrameProps & { header: ReactNode }) {
  const insets = useSafeAreaInsets();
  const footerView = footer ? (
    <View className="gap-2.5 bg-background px-5 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
      {footer}
      <BottomBarMeter risesWithKeyboard />
    </View>
  ) : null;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isResizedByKeyboard ?? false}
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <View className="px-5 pb-2.5 pt-3">{header}</View>
        <OfflineBanner detail={offlineDetail} />
        <View className="flex-1">{children}</View>
        {isResizedByKeyboard ? (
          footerView
        ) : (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** At the end of the header: usually one IconButton. */
  action?: ReactNode;
}

/** A pushed screen: back button, centered title. */
export function Screen({
  title,
  subtitle,
  action,
  backIcon = 'arrowBack',
  ...frameProps
}: ScreenProps & { backIcon?: 'arrowBack' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={backIcon}
        label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
        onPress={() => {
          navigation.goBack();
        }}
      />
      <View className="flex-1">
        <Text variant="heading" role="heading" maxScale={MAX_BAR_SCALE} numberOfLines={2} className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" maxScale={MAX_BAR_SCALE} numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{action}</View>
    </View>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}

/** A tab, or another screen with nothing behind it: large title, no back button. */
export function RootScreen({ title, subtitle, action, ...frameProps }: ScreenProps) {
  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink grow basis-32">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" maxScale={MAX_BAR_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="max-w-full flex-row items-center gap-2">{action}</View>
    </View>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}

import { View } from 'react-native';

import { EmptyIllustration, type EmptyIllustrationName } from '@/components/artwork/empty-illustration';
import { useAppearance } from '@/providers/appearance-provider';

import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface EmptyStateProps {
  illustration: EmptyIllustrationName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const { isLargeText } = useAppearance();
  return (
    <View className={isLargeText ? 'items-center gap-2 py-4' : 'items-center gap-2 px-4 py-10'}>
      <EmptyIllustration name={illustration} size={isLargeText ? 96 : 160} />
      <Text variant="heading" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 self-stretch" />}
    </View>
  );
}

import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TINT_CLASS_NAMES, type Tone } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

import { Icon } from './icon';

export function IconSquare({ icon, tone = 'success' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={joinClassNames('h-10 w-10 items-center justify-center rounded-xl', TINT_CLASS_NAMES[tone])}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

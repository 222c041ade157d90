import { View } from 'react-native';

import { TINT_CLASS_NAMES, type Tone } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { getInitials } from '@/lib/person-name';

import { Text } from './text';

const TONES: Tone[] = ['violet', 'info', 'warning', 'success'];

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'neutral';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** The signed-in user's own avatar is dark green. */
  isOwn?: boolean;
}

export function Avatar({ name, size = 40, isOwn = false }: AvatarProps) {
  const tone = getNameTone(name);
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center rounded-full',
        isOwn ? 'bg-inverse' : TINT_CLASS_NAMES[tone],
      )}
      style={{ width: size, height: size }}
    >
      <Text variant={size > 56 ? 'subtitle' : 'detail'} weight="bold" color={isOwn ? 'accent' : tone} maxScale={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

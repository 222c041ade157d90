import { Pressable, type PressableProps } from 'react-native';

import { joinClassNames } from '@/lib/class-names';

/** A Pressable that shows the press. Its role is `button` unless one is given. */
export function Touchable({ className, role = 'button', ...props }: PressableProps) {
  return <Pressable {...props} role={role} className={joinClassNames('active:opacity-70', className)} />;
}

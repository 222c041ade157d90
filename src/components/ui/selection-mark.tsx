import { View } from 'react-native';

import { joinClassNames } from '@/lib/class-names';

import { Icon } from './icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape: 'checkbox' | 'radio';
}

/** The drawn box or circle. The control around it carries the role and state. */
export function SelectionMark({ isSelected, shape }: SelectionMarkProps) {
  return (
    <View
      className={joinClassNames(
        'h-7 w-7 items-center justify-center',
        shape === 'radio' ? 'rounded-full' : 'rounded-[9px]',
        isSelected ? 'bg-brand' : 'border-2 border-control',
      )}
    >
      {isSelected && <Icon name="check" size={20} color="surface" />}
    </View>
  );
}

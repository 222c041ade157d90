import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { IconSquare } from './icon-square';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A menu. It closes before it runs the chosen action. A `false` entry is left out. */
export function ActionSheet({ actions, ...sheetProps }: SheetProps & { actions: (SheetAction | false)[] }) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              subtitle={description}
              endIcon={null}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={<IconSquare icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

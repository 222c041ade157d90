import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/common/use-content-padding';
import { useRefreshControl } from '@/hooks/common/use-refresh-control';

/** Room between the focused input and the keyboard, for the input's error and the screen's footer. */
const KEYBOARD_CLEARANCE = 130;

interface ScrollContentProps {
  children: ReactNode;
  /** A form has wider gaps and no pull to refresh. */
  isForm?: boolean;
}

export function ScrollContent({ children, isForm = false }: ScrollContentProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={isForm ? undefined : refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={[padding, { gap: isForm ? 18 : 12 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

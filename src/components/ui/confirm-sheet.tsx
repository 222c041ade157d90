import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, usually once its mutation succeeds. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isBusy,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      {children}
      <View className="mt-2 gap-2.5">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

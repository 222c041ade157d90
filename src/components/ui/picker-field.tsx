import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { joinClassNames } from '@/lib/class-names';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({ valueLabel, icon, onPress, ...fieldProps }: PickerFieldProps) {
  const { t } = useTranslation();
  const shownLabel = valueLabel ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownLabel}`}
        onPress={onPress}
        className={joinClassNames(
          'min-h-[54px] flex-row items-center gap-2 rounded-control border bg-surface px-4 py-3',
          fieldProps.error ? 'border-danger' : 'border-control',
        )}
      >
        <Text color={valueLabel ? 'text' : 'muted'} className="flex-1">
          {shownLabel}
        </Text>
        <Icon name={icon} size={20} color="muted" />
      </Touchable>
    </Field>
  );
}

import { useDisclosure } from '@/hooks/common/use-disclosure';

import type { FieldProps } from './field';
import { OptionSheet, type Option } from './option-sheet';
import { PickerField } from './picker-field';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const sheet = useDisclosure();
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField {...fieldProps} valueLabel={valueLabel} icon="chevronDown" onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

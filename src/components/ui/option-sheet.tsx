import { View } from 'react-native';

import { ChoiceRow } from './choice-row';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  message?: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value extends string | number>({
  message,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="muted">{message}</Text> : null}
      <View role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

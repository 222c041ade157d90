import { ChoiceRow } from './choice-row';
import { ListSheet, type SheetProps } from './sheet';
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
    <ListSheet
      {...sheetProps}
      role="radiogroup"
      header={message ? <Text color="muted">{message}</Text> : null}
      items={options}
      getKey={(option) => String(option.value)}
      renderItem={(option) => (
        <ChoiceRow
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      )}
    />
  );
}

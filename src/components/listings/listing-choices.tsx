import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Field } from '@/components/ui/field';

interface ListingChoicesProps<Value> {
  label: string;
  choices: readonly Value[];
  getChoiceLabel: (choice: Value) => string;
  value: Value[];
  onChange: (value: Value[]) => void;
}

/** Checkboxes whose value keeps the order of `choices`. */
export function ListingChoices<Value extends string>({
  label,
  choices,
  getChoiceLabel,
  value,
  onChange,
}: ListingChoicesProps<Value>) {
  return (
    <Field label={label}>
      <RowGroup>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice}
            role="checkbox"
            label={getChoiceLabel(choice)}
            isSelected={value.includes(choice)}
            onPress={() => onChange(choices.filter((other) => value.includes(other) !== (other === choice)))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

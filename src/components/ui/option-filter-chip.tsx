import { useDisclosure } from '@/hooks/common/use-disclosure';

import { FilterChip } from './filter-chip';
import { OptionSheet, type Option } from './option-sheet';

interface OptionFilterChipProps<Value> {
  label: string;
  /** The sheet's title, when it differs from `label`. */
  title?: string;
  message?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that picks one option in a sheet. */
export function OptionFilterChip<Value extends string | number>({
  label,
  title = label,
  ...sheetProps
}: OptionFilterChipProps<Value>) {
  const sheet = useDisclosure();
  const { options, value, onChange } = sheetProps;
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip label={label} valueLabel={valueLabel} onPress={sheet.open} onClear={() => onChange(undefined)} />
      <OptionSheet {...sheetProps} isOpen={sheet.isOpen} onClose={sheet.close} title={title} />
    </>
  );
}

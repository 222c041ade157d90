import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

type TextFieldProps<Values extends FieldValues, Output> = Pick<UseControllerProps<Values, never, Output>, 'control'> &
  Pick<UseControllerProps<Values>, 'name'> &
  Omit<FieldProps, 'error'> &
  InputProps;

/** A labelled text input bound to a string field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        style={[inputProps.multiline && { minHeight: 120 }, style]}
      />
    </Field>
  );
}

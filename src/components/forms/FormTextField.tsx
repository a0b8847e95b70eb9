import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../inputs/TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Only for what must be checked before a request can be built. The server validates the rest. */
  rules?: UseControllerProps<Values, FieldPathByValue<Values, string>>['rules'];
  /** Rewrites the text after each keystroke. */
  formatInput?: (text: string) => string;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  formatInput = text => text,
  ...props
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(formatInput(text))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

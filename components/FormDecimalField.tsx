import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A numeric field. The form holds the text as typed, and the form's schema parses it. */
export function FormDecimalField<Values extends FieldValues, Output>(
  fieldProps: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

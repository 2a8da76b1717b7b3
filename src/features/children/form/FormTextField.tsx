import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField } from '@/core/ui/TextField';

interface FormTextFieldProps<Form extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value'
> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
}

export function FormTextField<Form extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Form>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

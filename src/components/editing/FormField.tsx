import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField } from '@/components/ui';

interface FormFieldProps<Typed extends FieldValues, Parsed> extends ComponentProps<
  typeof TextField
> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
  /** Runs once the form has the new text. */
  onTyped?(text: string, before: string): void;
}

/** A text field of a form, with its error beneath it. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  onTyped,
  ...input
}: FormFieldProps<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      error={error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onTyped?.(text, value);
      }}
    />
  );
}

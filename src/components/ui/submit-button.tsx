import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Button, type ButtonProps } from './button';
import { Notice } from './notice';

/** A form's main button, with its progress and the message of a failed submit. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...props
}: ButtonProps & { control: Control<Values, unknown, Output> }): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <Notice tone="error" message={errors.root?.message} />
      <Button isBusy={isSubmitting} {...props} />
    </>
  );
}

import { describeFailure } from '@/lib/failure-messages';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** A screen stays tappable while it slides away, so the second tap of a double tap can follow a finished submit. */
const DOUBLE_TAP_MS = 500;

/** Returns a submit handler that ignores repeated taps, and puts a failure's message in `errors.root`. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => unknown,
): () => void {
  const lockedUntilRef = useRef(0);

  return async () => {
    if (performance.now() < lockedUntilRef.current) return;
    lockedUntilRef.current = Infinity;
    try {
      await form.handleSubmit(
        async (values) => {
          await onValid(values);
          lockedUntilRef.current = performance.now() + DOUBLE_TAP_MS;
        },
        () => (lockedUntilRef.current = 0),
      )();
    } catch (error) {
      lockedUntilRef.current = 0;
      form.setError('root', { message: describeFailure(error) });
    }
  };
}

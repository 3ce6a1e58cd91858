import { describeFailure } from '@/lib/failure-messages';
import { useLockFn } from 'ahooks';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns a submit handler that ignores taps while it runs, and puts a failure's message in `errors.root`. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => unknown,
): () => void {
  return useLockFn(async () => {
    try {
      await form.handleSubmit(onValid)();
    } catch (error) {
      form.setError('root', { message: describeFailure(error) });
    }
  });
}

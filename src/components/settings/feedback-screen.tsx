import { useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { goBack } from '@/lib/navigation';
import { showSuccess } from '@/lib/toast';
import { attachScreenshot, removeScreenshot, sendFeedback } from '@/store/actions/feedback';
import { TEXT_LIMITS } from '@domain/limits';
import { feedbackRequestSchema } from '@domain/schemas/feedback';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { usePhotoPicker } from '../place-form/use-photo-picker';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';
import { Screenshot } from './screenshot';

const feedbackFormSchema = feedbackRequestSchema.pick({ text: true });

export function FeedbackScreen(): ReactNode {
  const scope = useScope();
  const { text, screenshot } = useStore(scope.feedbackDraft);
  const form = useForm({ resolver: zodResolver(feedbackFormSchema), defaultValues: { text }, mode: 'onChange' });
  const { pickFrom, isProcessing, errorMessage } = usePhotoPicker(1, ([photo]) => attachScreenshot(scope, photo));
  const submit = useSubmit(form, async () => {
    await sendFeedback(scope);
    showSuccess('Thank you! Your feedback was sent.');
    goBack();
  });

  return (
    <Screen title="Send feedback">
      <ScrollContent>
        <TextField
          control={form.control}
          name="text"
          label="Your feedback"
          placeholder="What happened, or what would make Backlane better?"
          limit={TEXT_LIMITS.feedback}
          multiline
          onChangeText={(next) => scope.feedbackDraft.setState({ id: null, text: next })}
        />
        <Field label="Screenshot (optional)" error={errorMessage}>
          {screenshot ? (
            <>
              <Screenshot source={screenshot.path} />
              <Button isCompact variant="plain" label="Remove screenshot" onPress={() => removeScreenshot(scope)} />
            </>
          ) : (
            <Button
              isCompact
              variant="secondary"
              icon="image-plus"
              label="Attach a screenshot"
              isBusy={isProcessing}
              onPress={() => pickFrom('library')}
            />
          )}
        </Field>
        <SubmitButton control={form.control} label="Send" disabled={isProcessing} onPress={submit} />
      </ScrollContent>
    </Screen>
  );
}

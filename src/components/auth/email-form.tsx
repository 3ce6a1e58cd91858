import { useSubmit } from '@/hooks/use-submit';
import { emailSchema } from '@domain/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMount } from 'ahooks';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Notice } from '../ui/notice';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';
import { EMAIL_FIELD_PROPS } from './email-field-props';

interface EmailFormProps {
  initialEmail: string;
  submitLabel: string;
  submitsOnMount?: boolean;
  /** Resolves to the message that confirms success, if there is one. */
  onSubmit(email: string): Promise<string | void>;
  onChangeEmail(email: string): void;
}

const emailFormSchema = z.object({ email: emailSchema });

export function EmailForm({
  initialEmail,
  submitLabel,
  submitsOnMount,
  onSubmit,
  onChangeEmail,
}: EmailFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const submit = useSubmit(form, async ({ email }) => {
    setConfirmation(null);
    setConfirmation((await onSubmit(email)) ?? null);
  });
  useMount(() => {
    if (submitsOnMount) submit();
  });
  return (
    <>
      <TextField
        control={form.control}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={submit}
      />
      <Notice message={confirmation} />
      <SubmitButton control={form.control} label={submitLabel} onPress={submit} />
    </>
  );
}

import { useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { signInWithPassword, signUpWithPassword } from '@/services/firebase/auth';
import { TEXT_LIMITS } from '@domain/limits';
import { emailSchema, newPasswordSchema } from '@domain/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';
import { EMAIL_FIELD_PROPS } from './email-field-props';

interface PasswordFormProps {
  isSignUp: boolean;
  initialEmail: string;
  onChangeEmail(email: string): void;
}

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });
const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function PasswordForm({ isSignUp, initialEmail, onChangeEmail }: PasswordFormProps): ReactNode {
  const { firebase } = useScope().services;
  const form = useForm({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submit = useSubmit(form, (credentials) =>
    (isSignUp ? signUpWithPassword : signInWithPassword)(firebase, credentials),
  );
  return (
    <>
      <TextField
        control={form.control}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        hint={isSignUp ? `At least ${TEXT_LIMITS.password.min} characters.` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={isSignUp ? 'Create account' : 'Sign in'} onPress={submit} />
    </>
  );
}

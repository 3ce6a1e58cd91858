import { useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { createProfile } from '@/services/api/profile';
import { signOut } from '@/store/actions/account';
import { assertOnline } from '@/store/core/connectivity';
import { TEXT_LIMITS } from '@domain/limits';
import { signUpProfileSchema } from '@domain/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Intro } from '../ui/intro';
import { Row, RowGroup } from '../ui/row';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';

export function ProfileStep(): ReactNode {
  const scope = useScope();
  const form = useForm({
    resolver: zodResolver(signUpProfileSchema),
    defaultValues: { handle: '', displayName: '', acceptsRules: false },
  });
  const {
    field: { value: acceptsRules, onChange: setAcceptsRules },
    fieldState: { error: rulesError },
  } = useController({ control: form.control, name: 'acceptsRules' });
  const submit = useSubmit(form, (profile) => {
    assertOnline(scope.connectivity);
    return createProfile(scope.services.firebase, scope.userId, profile);
  });

  return (
    <>
      <Intro title="Who is showing us around?" message="Your name and handle appear on the places you add." />
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <TextField
        control={form.control}
        name="handle"
        label="Handle"
        hint={`${TEXT_LIMITS.handle.min}–${TEXT_LIMITS.handle.max} letters, digits or underscores. It can’t be changed later.`}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label="Community rules" error={rulesError?.message}>
        <RowGroup>
          <Row
            role="checkbox"
            title="I accept the community rules"
            description="No private homes, trespass, fragile sites or abuse."
            isChecked={acceptsRules}
            onPress={() => setAcceptsRules(!acceptsRules)}
          />
          <Row role="link" title="Read them in full" onPress={() => router.navigate('/settings/rules')} />
        </RowGroup>
      </Field>
      <SubmitButton control={form.control} label="Finish" onPress={submit} />
      <Button
        variant="plain"
        label="Use another account"
        onPress={() => signOut(scope, { isSwitchingAccount: true })}
      />
    </>
  );
}

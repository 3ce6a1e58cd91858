import { useCollections } from '@/hooks/use-saved';
import { useSubmit } from '@/hooks/use-submit';
import { TEXT_LIMITS } from '@domain/limits';
import { collectionNameSchema } from '@domain/schemas/saved';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';

interface CollectionNameFormProps {
  currentName?: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit(name: string): void;
}

export function CollectionNameForm({
  currentName = '',
  submitLabel,
  autoFocus,
  onSubmit,
}: CollectionNameFormProps): ReactNode {
  const otherCollections = useCollections().filter(({ name }) => name !== currentName);
  const isNameFree = (name: string): boolean =>
    otherCollections.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  const schema = z.object({
    name: collectionNameSchema.refine(isNameFree, 'You already have a collection with this name.'),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: currentName }, mode: 'onChange' });
  const submit = useSubmit(form, ({ name }) => {
    onSubmit(name);
    form.reset();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Collection name"
        placeholder="Rainy days"
        limit={TEXT_LIMITS.collectionName}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={submitLabel} onPress={submit} />
    </>
  );
}

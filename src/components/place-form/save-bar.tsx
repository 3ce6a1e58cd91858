import { placeFormSchema } from '@domain/schemas/draft';
import { uniq } from 'lodash-es';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { BottomBar } from '../ui/scroll-content';
import { Text } from '../ui/text';
import { useIsProcessingPhotos } from './use-photo-picker';
import type { PlaceForm } from './use-place-form';

/** Names of the form fields whose label differs from their key. */
const FIELD_LABELS: Record<string, string> = { position: 'location', tagText: 'tags', city: 'town' };

/** The Save button, with the reason while it is disabled. */
export function SaveBar({ form, onSave }: { form: PlaceForm; onSave(): void }): ReactNode {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const isProcessingPhotos = useIsProcessingPhotos();
  const invalidFields = uniq(placeFormSchema.safeParse(values).error?.issues.map((issue) => String(issue.path[0])));
  return (
    <BottomBar>
      <Notice tone="error" message={errors.root?.message} />
      {invalidFields.length > 0 && (
        <Text variant="caption" text="center">
          Still to do: {invalidFields.map((field) => FIELD_LABELS[field] ?? field).join(', ')}
        </Text>
      )}
      <Button label="Save" disabled={invalidFields.length > 0 || isProcessingPhotos} onPress={onSave} />
    </BottomBar>
  );
}

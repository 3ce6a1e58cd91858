import { useOwnUser, useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { goBack } from '@/lib/navigation';
import { showSuccess } from '@/lib/toast';
import { encodePhoto, ENCODING_TARGETS } from '@/services/device/photo-encoding';
import { saveProfile } from '@/store/actions/account';
import { TEXT_LIMITS } from '@domain/limits';
import { profileContentSchema } from '@domain/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { XStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Avatar } from '../people/avatar';
import { usePhotoPicker } from '../place-form/use-photo-picker';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { showMenu } from '../ui/menu';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';
import { useDiscardGuard } from '../ui/use-discard-guard';

export function EditProfileScreen(): ReactNode {
  const scope = useScope();
  const { displayName = '', bio = '', avatarUrl = null } = useOwnUser() ?? {};
  const [avatarUri, setAvatarUri] = useState(avatarUrl);
  const form = useForm({
    resolver: zodResolver(profileContentSchema),
    defaultValues: { displayName, bio },
    mode: 'onChange',
  });
  const { pickFrom, isProcessing, errorMessage } = usePhotoPicker(1, async ([photo]) => {
    setAvatarUri((await encodePhoto(photo, ENCODING_TARGETS.thumbnail)).uri);
  });
  useDiscardGuard(form.control, avatarUri !== avatarUrl);
  const submit = useSubmit(form, async (content) => {
    await saveProfile(scope, content, avatarUri);
    showSuccess('Profile saved');
    goBack();
  });

  function showAvatarMenu(): void {
    showMenu({
      title: 'Profile photo',
      actions: [
        { title: 'Take a photo', icon: 'camera', onSelect: () => pickFrom('camera') },
        { title: 'Choose from library', icon: 'image', onSelect: () => pickFrom('library') },
        avatarUri !== null && {
          title: 'Remove photo',
          icon: 'trash',
          isDestructive: true,
          onSelect: () => setAvatarUri(null),
        },
      ],
    });
  }

  return (
    <Screen title="Edit profile">
      <ScrollContent>
        <Field label="Photo" error={errorMessage}>
          <XStack items="center" gap="$lg">
            <Avatar user={{ displayName, avatarUrl: avatarUri }} size="lg" />
            <Button isCompact variant="secondary" label="Change photo" isBusy={isProcessing} onPress={showAvatarMenu} />
          </XStack>
        </Field>
        <TextField
          control={form.control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
          limit={TEXT_LIMITS.displayName}
        />
        <TextField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="Which town do you know best?"
          limit={TEXT_LIMITS.bio}
          multiline
        />
        <SubmitButton control={form.control} label="Save" disabled={isProcessing} onPress={submit} />
      </ScrollContent>
    </Screen>
  );
}

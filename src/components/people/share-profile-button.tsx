import { useScope } from '@/hooks/use-scope';
import { createProfileMessage } from '@/lib/share-messages';
import { showFailure } from '@/lib/toast';
import type { User } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';

export function ShareProfileButton({ user }: { user: User }): ReactNode {
  const { settings, systemUi } = useScope().services;
  return (
    <IconButton
      icon="share"
      label="Share profile"
      onPress={() => systemUi.shareText(createProfileMessage(user, settings.linkOrigin)).catch(showFailure)}
    />
  );
}

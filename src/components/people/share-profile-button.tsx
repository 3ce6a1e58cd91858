import { useScope } from '@/hooks/use-scope';
import { createProfileMessage } from '@/lib/share-messages';
import { showFailure } from '@/lib/toast';
import { shareText } from '@/services/device/hand-off';
import type { User } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';

export function ShareProfileButton({ user }: { user: User }): ReactNode {
  const { linkOrigin } = useScope().services.settings;
  return (
    <IconButton
      icon="share"
      label="Share profile"
      onPress={() => shareText(createProfileMessage(user, linkOrigin)).catch(showFailure)}
    />
  );
}

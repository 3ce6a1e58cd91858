import { useScope } from '@/hooks/use-scope';
import type { User } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { Notice } from '../ui/notice';

/** Tells the account's own `user` about a ban or a hidden profile. */
export function RestrictionNotice({ user }: { user: User }): ReactNode {
  const { contactEmail } = useScope().services.settings;
  if (user.isPublic && !user.banned) return null;
  const restriction = user.banned
    ? 'Your account is suspended for breaking the community rules. Others can’t see your places, and you can’t make changes.'
    : 'A moderator has hidden your profile.';
  return <Notice tone="error" message={`${restriction} If this is a mistake, write to ${contactEmail}.`} />;
}

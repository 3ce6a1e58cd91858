import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { showError, showInfo, showSuccess } from '@/lib/toast';
import type { AccountScope } from '@/store/account/account-scope';
import { setFollowing } from '@/store/actions/people';
import { savePlace } from '@/store/actions/saved';
import { type AccountIntent, useSignInRequest } from '@/store/use-sign-in-request';
import { DEFAULT_COLLECTION_NAME } from '@domain/schemas/saved';
import { type Href, router } from 'expo-router';
import { useScope } from './use-scope';

export function openSignIn(intent: AccountIntent | null = null): void {
  useSignInRequest.setState({ intent });
  router.navigate('/sign-in');
}

function isUnpublished({ outbox }: AccountScope, placeId: string): boolean {
  return outbox
    .list()
    .some(({ operation }) => operation.kind === 'place' && operation.isNew && operation.id === placeId);
}

export function performIntent(scope: AccountScope, intent: AccountIntent): void {
  if (scope.profile.getState().user?.banned) return showError(FAILURE_MESSAGES.banned);
  switch (intent.kind) {
    case 'navigate':
      return router.navigate(intent.path as Href);
    case 'follow':
      return setFollowing(scope, intent.user, true);
    case 'save':
      if (isUnpublished(scope, intent.place.id)) return showInfo('You can save this place once it is published.');
      savePlace(scope, intent.place);
      return showSuccess(`Saved to ${DEFAULT_COLLECTION_NAME}`, {
        label: 'Choose collection',
        onPress: () => router.navigate(`/place/${intent.place.id}/collections`),
      });
  }
}

/** Returns a function that performs an intent now or, for a guest, after sign-in. */
export function useAccountAction(): (intent: AccountIntent) => void {
  const scope = useScope();
  return (intent) => (scope.profile.getState().user ? performIntent(scope, intent) : openSignIn(intent));
}

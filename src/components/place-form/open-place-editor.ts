import type { AccountScope } from '@/store/account/account-scope';
import { router } from 'expo-router';

/** An unsent version of the place becomes a draft first, so that it is not published in the middle of the edit. */
export function openPlaceEditor({ drafts }: AccountScope, placeId: string): void {
  drafts.withdrawSubmission(placeId);
  router.navigate(`/place/${placeId}/edit`);
}

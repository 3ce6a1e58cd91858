import type { Page } from '@domain/page';
import { type Activity, activitySchema } from '@domain/schemas/social';
import type { FirebaseClients } from '../contracts/services';
import { fetchPage, type Subscribe, watchFirstPage } from '../firebase/reads';
import { queryActivity } from '../queries/account-queries';

export function fetchActivity({ firestore }: FirebaseClients, userId: string): Promise<Page<Activity>> {
  return fetchPage(queryActivity(firestore, userId), activitySchema);
}

export function watchLatestActivity({ firestore }: FirebaseClients, userId: string): Subscribe<Page<Activity>> {
  return watchFirstPage(queryActivity(firestore, userId), activitySchema, 1);
}

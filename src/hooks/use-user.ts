import { fetchUser, fetchUserIdByHandle, watchUser } from '@/services/api/users';
import { handleSchema, type User } from '@domain/schemas/user';
import { useQuery } from '@tanstack/react-query';
import { type CachedDocument, type DocumentSource, type Freshness, useCachedDocument } from './use-cached-document';
import { useRecords } from './use-records';
import { useIsOnline, useScope } from './use-scope';

const USER_SOURCE: DocumentSource<User> = { name: 'user', fetchDocument: fetchUser, watchDocument: watchUser };

export function useUser(userId: string, freshness: Freshness = 'once'): CachedDocument<User> {
  return useCachedDocument(useScope().caches.users, USER_SOURCE, userId, freshness);
}

export function useUserByHandle(text: string): CachedDocument<User> {
  const { services, caches, userId } = useScope();
  const handle = handleSchema.safeParse(text).data;
  const cachedId = useRecords(caches.users).find((user) => user && user.handle === handle)?.id;
  const lookup = useQuery({
    queryKey: [userId, 'handle', text],
    queryFn: () => fetchUserIdByHandle(services.firebase, text),
    enabled: useIsOnline(),
  });
  const ownerId = lookup.isSuccess ? lookup.data : cachedId;
  const document = useUser(ownerId ?? '', 'live');
  if (ownerId !== undefined) return document;
  return { value: undefined, error: lookup.error ?? document.error, retry: () => void lookup.refetch() };
}

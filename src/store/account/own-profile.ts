import { watchLatestActivity } from '@/services/api/activity';
import { watchUser } from '@/services/api/users';
import { userSchema } from '@domain/schemas/user';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createStoredState } from '../core/stored-state';
import { type ScopeContext, watchOwnData } from './scope-context';

const ownProfileSchema = z.object({
  user: userSchema.nullable(),
  /** True when the server has no profile for the account, because sign-up is unfinished. */
  isMissing: z.boolean(),
  latestActivityAt: z.number(),
});

export type OwnProfileStore = StoreApi<z.output<typeof ownProfileSchema>>;

export function createOwnProfileStore(context: ScopeContext): OwnProfileStore {
  const { services, userId, storage } = context;
  const store = createStoredState(storage, 'profile', ownProfileSchema, {
    user: null,
    isMissing: false,
    latestActivityAt: 0,
  });
  watchOwnData(context, watchUser(services.firebase, userId), (user) => store.setState({ user, isMissing: !user }));
  watchOwnData(context, watchLatestActivity(services.firebase, userId), ({ items }) => {
    store.setState({ latestActivityAt: Math.floor(items.at(0)?.createdAt ?? 0) });
  });
  return store;
}

import { usePagedQuery } from '@/hooks/use-paged-query';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { fetchFollowUserIds, type FollowDirection } from '@/services/api/users';
import { idSchema } from '@domain/schemas/fields';
import type { User } from '@domain/schemas/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { PersonRowById } from './person-row';

const LABELS = {
  followers: { title: 'Followers', emptyTitle: 'No followers yet' },
  following: { title: 'Following', emptyTitle: 'Not following anyone yet' },
};

export function FollowListScreen({ user, direction }: { user: User; direction: FollowDirection }): ReactNode {
  const { firebase } = useScope().services;
  const blockedIds = useBlockedIds();
  const userIds = usePagedQuery({
    key: [direction, user.id],
    fetchFirstPage: () => fetchFollowUserIds(firebase, user.id, direction),
    cacheSchema: idSchema,
    isVisible: (userId) => !blockedIds.has(userId),
  });
  const findPeople = { label: 'Find people', onPress: () => router.navigate('/people') };
  return (
    <Screen title={LABELS[direction].title}>
      <List
        source={userIds}
        renderItem={(userId) => <PersonRowById userId={userId} />}
        empty={
          <EmptyState
            icon="users"
            title={LABELS[direction].emptyTitle}
            message="Following someone brings their places to your feed."
            action={findPeople}
          />
        }
      />
    </Screen>
  );
}

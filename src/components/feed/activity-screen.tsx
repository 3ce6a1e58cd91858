import { usePagedQuery } from '@/hooks/use-paged-query';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { useHasUnreadActivity } from '@/hooks/use-unread-activity';
import { formatTimeAgo } from '@/lib/format';
import { openPlace, openProfile } from '@/lib/navigation';
import { fetchActivity } from '@/services/api/activity';
import { markActivityRead } from '@/store/actions/people';
import { type Activity, activitySchema } from '@domain/schemas/social';
import { useUpdateEffect } from 'ahooks';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { Avatar } from '../people/avatar';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';

function describeActivity(activity: Activity): string {
  switch (activity.type) {
    case 'follow':
      return `${activity.actor.displayName} started following you`;
    case 'visit':
      return activity.verdict === 'gone'
        ? `${activity.actor.displayName} says “${activity.placeTitle}” is gone`
        : `${activity.actor.displayName} visited “${activity.placeTitle}”`;
    case 'place_hidden':
      return `“${activity.placeTitle}” is hidden while it is reviewed`;
    case 'place_restored':
      return `“${activity.placeTitle}” is back on the map`;
  }
}

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  return (
    <Card>
      <Row
        role="link"
        icon="shield"
        leading={'actor' in activity ? <Avatar user={activity.actor} size="sm" /> : undefined}
        title={describeActivity(activity)}
        description={formatTimeAgo(activity.createdAt)}
        onPress={() => (activity.type === 'follow' ? openProfile(activity.actor.handle) : openPlace(activity.placeId))}
      />
    </Card>
  );
}

export function ActivityScreen(): ReactNode {
  const scope = useScope();
  const blockedIds = useBlockedIds();
  const hasUnread = useHasUnreadActivity();
  const latestActivityAt = useStore(scope.profile, (state) => state.latestActivityAt);
  const activity = usePagedQuery({
    key: ['activity'],
    fetchFirstPage: () => fetchActivity(scope.services.firebase, scope.userId),
    cacheSchema: activitySchema,
    isVisible: (entry) => !('actorId' in entry && blockedIds.has(entry.actorId)),
  });
  useUpdateEffect(() => activity.retry(), [latestActivityAt]);
  useEffect(() => {
    if (hasUnread) markActivityRead(scope);
  }, [hasUnread, scope]);

  return (
    <Screen title="Activity">
      <List
        source={activity}
        renderItem={(entry) => <ActivityRow activity={entry} />}
        empty={
          <EmptyState icon="bell" title="Nothing yet" message="New followers and visits to your places appear here." />
        }
      />
    </Screen>
  );
}

import { useBlockedIds } from '@/hooks/use-relations';
import type { ReactNode } from 'react';
import { FollowButton } from '../people/follow-button';
import { PersonRowById } from '../people/person-row';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';

function UnnamedBlockRow({ userId }: { userId: string }): ReactNode {
  return (
    <RowGroup>
      <Row
        icon="user"
        title="Someone you blocked"
        trailing={<FollowButton user={{ id: userId, displayName: 'this person' }} />}
      />
    </RowGroup>
  );
}

export function BlockedScreen(): ReactNode {
  const blockedIds = useBlockedIds();
  return (
    <Screen title="Blocked people">
      <List
        source={{ items: [...blockedIds] }}
        renderItem={(userId) => <PersonRowById userId={userId} fallback={<UnnamedBlockRow userId={userId} />} />}
        empty={
          <EmptyState
            icon="ban"
            title="Nobody is blocked"
            message="To block someone, open their profile and tap the three dots."
          />
        }
      />
    </Screen>
  );
}

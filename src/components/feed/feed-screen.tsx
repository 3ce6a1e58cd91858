import { useFeed } from '@/hooks/use-feed';
import { useFollowedIds } from '@/hooks/use-relations';
import { useOwnUser } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { useHasUnreadActivity } from '@/hooks/use-unread-activity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContributorSuggestions } from '../people/contributor-suggestions';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { UnreadDot } from '../ui/unread-dot';
import { FeedList } from './feed-list';

function FeedActions(): ReactNode {
  const isSignedIn = useOwnUser() !== null;
  const hasUnread = useHasUnreadActivity();
  return (
    <>
      <IconButton icon="user-search" label="Find people" onPress={() => router.navigate('/people')} />
      {isSignedIn && (
        <IconButton
          icon="bell"
          label={hasUnread ? 'Activity, unread' : 'Activity'}
          onPress={() => router.navigate('/activity')}
        >
          {hasUnread && <UnreadDot t="$sm" r="$sm" />}
        </IconButton>
      )}
    </>
  );
}

export function FeedScreen(): ReactNode {
  const feed = useFeed();
  const bottomInset = useTabBarInset();
  const emptyTitle = useFollowedIds().size > 0 ? 'Nothing from them yet' : 'You aren’t following anyone yet';
  return (
    <Screen isTab title="Feed" actions={<FeedActions />}>
      {feed.items.length > 0 || feed.isLoading || feed.error ? (
        <FeedList feed={feed} />
      ) : (
        <ContributorSuggestions
          header={
            <EmptyState
              icon="users"
              title={emptyTitle}
              message="Follow locals and travellers, and their places appear here."
              action={{ label: 'Search for people', onPress: () => router.navigate('/people') }}
            />
          }
          bottomInset={bottomInset}
        />
      )}
    </Screen>
  );
}

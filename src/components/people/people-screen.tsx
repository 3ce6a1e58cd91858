import { usePagedQuery } from '@/hooks/use-paged-query';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { useSearchQuery } from '@/hooks/use-search-query';
import { searchUsers } from '@/services/api/users';
import { type ReactNode, useState } from 'react';
import { QueryHint } from '../search/query-hint';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { ContributorSuggestions } from './contributor-suggestions';
import { PersonRow } from './person-row';

function PeopleResults({ text }: { text: string }): ReactNode {
  const { firebase } = useScope().services;
  const blockedIds = useBlockedIds();
  const { query, isSettling } = useSearchQuery(text);
  const users = usePagedQuery({
    key: ['people', query],
    fetchFirstPage: async () => ({ items: await searchUsers(firebase, query), fetchNext: null }),
    isVisible: (user) => !blockedIds.has(user.id),
    isEnabled: !isSettling,
  });
  return (
    <List
      source={{ ...users, isLoading: users.isLoading || isSettling }}
      renderItem={(user) => <PersonRow user={user} />}
      empty={<EmptyState icon="search-x" title="Nobody found" message="Check the spelling, or try their handle." />}
    />
  );
}

export function PeopleScreen(): ReactNode {
  const [text, setText] = useState('');
  return (
    <Screen title={<SearchField autoFocus label="Search by name or handle" value={text} onChangeText={setText} />}>
      {text === '' ? (
        <ContributorSuggestions
          header={
            <EmptyState
              icon="user-search"
              title="Find people"
              message="Locals and travellers, by any word of their name."
            />
          }
        />
      ) : (
        <QueryHint text={text}>
          <PeopleResults text={text} />
        </QueryHint>
      )}
    </Screen>
  );
}

import { useLastCamera } from '@/hooks/use-last-camera';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { fetchTopContributors } from '@/services/api/users';
import { usePosition } from '@/store/use-position';
import { usePreferences } from '@/store/use-preferences';
import { listTilesAround } from '@domain/place-index-fields';
import { userSchema } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { List } from '../ui/list';
import { SectionTitle } from '../ui/row';
import { PersonRow } from './person-row';

/** Lists the top contributors around the device or, without a position, around the chosen city. */
export function ContributorSuggestions({
  header,
  bottomInset,
}: {
  header: ReactNode;
  bottomInset?: number;
}): ReactNode {
  const { services, userId } = useScope();
  const position = usePosition((state) => state.position);
  const chosenCity = usePreferences((state) => state.chosenCity);
  const lastCamera = useLastCamera();
  const blockedIds = useBlockedIds();
  const regionKeys = listTilesAround(position ?? chosenCity ?? lastCamera, 'region');
  const contributors = usePagedQuery({
    key: ['contributors', regionKeys],
    fetchFirstPage: async () => ({ items: await fetchTopContributors(services.firebase, regionKeys), fetchNext: null }),
    cacheSchema: userSchema,
    isVisible: (user) => user.id !== userId && !blockedIds.has(user.id),
  });
  return (
    <List
      source={contributors}
      renderItem={(user) => <PersonRow user={user} />}
      header={
        <>
          {header}
          {contributors.items.length > 0 && <SectionTitle>Top contributors nearby</SectionTitle>}
        </>
      }
      empty={null}
      bottomInset={bottomInset}
    />
  );
}

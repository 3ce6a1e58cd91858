import { useUserPlaces } from '@/hooks/use-user-places';
import type { User } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { PlacesMap } from '../map/places-map';
import { LoadingScreen } from '../root/loading-screen';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

const MAP_PAGE_SIZE = 100;

export function UserMapScreen({ user }: { user: User }): ReactNode {
  const { items, isLoading, error, hasMore, loadMore, retry } = useUserPlaces(user, MAP_PAGE_SIZE);
  if (items.length === 0 && (isLoading || error)) return <LoadingScreen error={error} retry={retry} />;
  return (
    <Screen
      title={`Places by ${user.displayName}`}
      actions={
        hasMore && (
          <Button isCompact variant="plain" label="Show older" isBusy={isLoading} onPress={error ? retry : loadMore} />
        )
      }
    >
      {items.length > 0 ? (
        <PlacesMap places={items} />
      ) : (
        <EmptyState icon="map" title="No places yet" message="Places they add will appear on this map." />
      )}
    </Screen>
  );
}

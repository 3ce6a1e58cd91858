import { useGridColumnCount } from '@/hooks/use-grid-column-count';
import { useUserPlaces } from '@/hooks/use-user-places';
import { formatTown, joinDetails } from '@/lib/format';
import { CATEGORY_LABELS } from '@/lib/labels';
import { openPlace } from '@/lib/navigation';
import type { User } from '@domain/schemas/user';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CoverTile } from '../place/cover-tile';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { SectionTitle } from '../ui/row';

interface ProfileGridProps {
  user: User;
  header: ReactNode;
  empty: ReactNode;
  bottomInset?: number;
}

export function ProfileGrid({ user, header, ...listProps }: ProfileGridProps): ReactNode {
  const places = useUserPlaces(user);
  const columnCount = useGridColumnCount();
  return (
    <List
      source={places}
      numColumns={columnCount}
      header={
        <>
          {header}
          {places.items.length > 0 && (
            <XStack items="center" justify="space-between">
              <SectionTitle>Places</SectionTitle>
              <Button
                isCompact
                variant="plain"
                px="$xs"
                icon="map"
                label="See on a map"
                onPress={() => router.navigate(`/user/${user.handle}/map`)}
              />
            </XStack>
          )}
        </>
      }
      renderItem={(place) => (
        <CoverTile
          place={place}
          title={place.title}
          caption={joinDetails([CATEGORY_LABELS[place.category], formatTown(place)])}
          badge={place.status === 'hidden' ? 'Under review' : undefined}
          onPress={() => openPlace(place.id)}
        />
      )}
      {...listProps}
    />
  );
}

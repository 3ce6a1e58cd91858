import { useAccountAction } from '@/hooks/use-account-action';
import { useUnitSystem } from '@/hooks/use-distance';
import { usePlaceList } from '@/hooks/use-place-list';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import { formatDistance } from '@/lib/format';
import { EMPTY_MAP_FILTER, isFilterActive, type MapFilter, type MapList } from '@/store/account/map-selection';
import { fetchMapList } from '@/store/actions/place-lists';
import { NEARBY_RADIUS_METERS } from '@domain/limits';
import type { ReactNode } from 'react';
import { PlaceRow } from '../place/place-row';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { PlaceListSheet } from './place-list-sheet';

const TITLES: Record<MapList['kind'], string> = { near_me: 'Near you', area: 'In this area', spot: 'On this spot' };

function MapListContent({ list, filter }: { list: MapList; filter: MapFilter }): ReactNode {
  const scope = useScope();
  const isOnline = useIsOnline();
  const runAccountAction = useAccountAction();
  const places = usePlaceList({
    key: ['map-list', list, filter, isOnline],
    fetchFirstPage: () => fetchMapList(scope, list, filter),
  });
  const clearFilters = {
    label: 'Clear filters',
    onPress: () => scope.mapSelection.setState({ filter: EMPTY_MAP_FILTER }),
  };
  const addPlace = { label: 'Add a place', onPress: () => runAccountAction({ kind: 'navigate', path: '/add' }) };

  return (
    <List
      source={places}
      renderItem={(place) => <PlaceRow place={place} origin={list.kind === 'spot' ? undefined : list.center} />}
      header={!isOnline && <Notice message="You’re offline, so these are only the places on this phone." />}
      empty={
        isFilterActive(filter) ? (
          <EmptyState
            icon="search-x"
            title="Nothing here matches"
            message="Other places may be close by."
            action={clearFilters}
          />
        ) : (
          <EmptyState
            icon="map-pin"
            title="No places here yet"
            message="Be the first to add a gem here."
            action={addPlace}
          />
        )
      }
    />
  );
}

export function MapListSheet({ list, filter }: { list: MapList | null; filter: MapFilter }): ReactNode {
  const { mapSelection } = useScope();
  const radius = formatDistance(NEARBY_RADIUS_METERS, useUnitSystem());
  return (
    <PlaceListSheet
      isOpen={list !== null}
      title={list ? TITLES[list.kind] : ''}
      caption={list && list.kind !== 'spot' ? `Within ${radius}` : undefined}
      onClose={() => mapSelection.setState({ list: null })}
    >
      {list && <MapListContent list={list} filter={filter} />}
    </PlaceListSheet>
  );
}

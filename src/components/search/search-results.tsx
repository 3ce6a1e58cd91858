import { usePlaceList } from '@/hooks/use-place-list';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import { useSearchQuery } from '@/hooks/use-search-query';
import { useTownSearch } from '@/hooks/use-town-search';
import { formatCoordinates } from '@/lib/format';
import { fetchSearchResults } from '@/store/actions/place-lists';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import { parseCoordinates } from '@domain/geo/parse-coordinates';
import type { LatLng } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import type { ReactNode } from 'react';
import { PlaceRow } from '../place/place-row';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { Row, RowGroup, SectionTitle } from '../ui/row';
import { ScrollContent } from '../ui/scroll-content';
import { QueryHint } from './query-hint';
import { TownRows, type TownRowsProps } from './town-rows';

interface SearchResultsProps extends Pick<TownRowsProps, 'renderTrailing'> {
  text: string;
  /** Results nearer to this come first. */
  center: LatLng;
  onSelectPlace(place: Place): void;
  /** Called for a town, an area or pasted coordinates. */
  onSelectCamera(camera: Camera): void;
}

const MAX_TOWNS = 3;

function TextResults({ text, center, onSelectPlace, onSelectCamera, renderTrailing }: SearchResultsProps): ReactNode {
  const scope = useScope();
  const isOnline = useIsOnline();
  const towns = useTownSearch(text, center, MAX_TOWNS);
  const { query, isSettling } = useSearchQuery(text);
  const places = usePlaceList({
    key: ['search', query, isOnline],
    fetchFirstPage: () => fetchSearchResults(scope, query, center),
    isEnabled: !isSettling,
  });

  return (
    <List
      source={{ ...places, isLoading: places.isLoading || isSettling }}
      renderItem={(place) => <PlaceRow place={place} onPress={() => onSelectPlace(place)} />}
      header={
        <>
          {!isOnline && <Notice message="You’re offline, so this searches only the places on this phone." />}
          <TownRows title="Towns and areas" towns={towns} onSelect={onSelectCamera} renderTrailing={renderTrailing} />
          {places.items.length > 0 && <SectionTitle>Places</SectionTitle>}
        </>
      }
      empty={
        <EmptyState
          icon="search-x"
          title="No places found"
          message="Check the spelling, or try one word of the name or its town."
        />
      }
    />
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const coordinates = parseCoordinates(props.text);
  if (coordinates.kind === 'invalid') {
    return <EmptyState icon="crosshair" title="Check those coordinates" message={coordinates.message} />;
  }
  if (coordinates.kind === 'point') {
    const { point } = coordinates;
    return (
      <ScrollContent>
        <RowGroup>
          <Row
            icon="crosshair"
            title="Go to these coordinates"
            description={formatCoordinates(point)}
            onPress={() => props.onSelectCamera({ ...point, zoom: ZOOM_LEVELS.building })}
          />
        </RowGroup>
      </ScrollContent>
    );
  }
  return (
    <QueryHint text={props.text}>
      <TextResults {...props} />
    </QueryHint>
  );
}

import { fetchPhotos, fetchPlace, watchPlace } from '@/services/api/places';
import { Failure } from '@/services/failure';
import type { Place, PlaceImage } from '@domain/schemas/place';
import { useQuery } from '@tanstack/react-query';
import { type CachedDocument, type DocumentSource, type Freshness, useCachedDocument } from './use-cached-document';
import { useRecord } from './use-records';
import { useIsOnline, useScope } from './use-scope';

const PLACE_SOURCE: DocumentSource<Place> = { name: 'place', fetchDocument: fetchPlace, watchDocument: watchPlace };

/** Returns a place with the account's unsent change to it applied. */
export function usePlace(placeId: string, freshness: Freshness = 'once'): CachedDocument<Place> {
  const { caches, ownPlaceChanges } = useScope();
  const change = useRecord(ownPlaceChanges, placeId);
  const document = useCachedDocument(caches.places, PLACE_SOURCE, placeId, freshness);
  return change && !change.isSent ? { ...document, value: change.place } : document;
}

/** `isCurrent` is false while `photos` is a cached list or only the cover. */
export function usePlacePhotos(place: Place): {
  photos: PlaceImage[];
  isCurrent: boolean;
  error: Error | null;
  retry(): void;
} {
  const { services, caches, ownPlaceChanges, userId } = useScope();
  const isOnline = useIsOnline();
  const change = useRecord(ownPlaceChanges, place.id);
  const cachedPhotos = useRecord(caches.photos, place.id);
  const { data, error, refetch } = useQuery({
    queryKey: [userId, 'photos', place.id, place.updatedAt],
    async queryFn() {
      const photos = await fetchPhotos(services.firebase, place.id);
      caches.photos.put(place.id, photos);
      return photos;
    },
    enabled: isOnline && !change && place.photoCount > 1,
    staleTime: Infinity,
  });

  const matchesPlace = cachedPhotos?.length === place.photoCount && cachedPhotos[0].url === place.cover.url;
  const currentPhotos = change?.photos ?? (place.photoCount === 1 ? [place.cover] : data);
  return {
    photos: currentPhotos ?? (matchesPlace ? cachedPhotos : [place.cover]),
    isCurrent: currentPhotos !== undefined || (matchesPlace && !isOnline),
    error: isOnline ? error : new Failure('offline'),
    retry: () => void refetch(),
  };
}

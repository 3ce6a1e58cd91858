import type { Place } from '@domain/schemas/place';

/** `saveMarkers/{saverId}_{placeId}`. It exists while the saver is counted in the `saveCount` of the place. */
export interface SaveMarker {
  saverId: string;
  placeId: string;
}

/** Returns the marker for a user who has `place` in at least one collection, or null when that does not count. */
export function deriveSaveMarker(saverId: string, place: Place | null): SaveMarker | null {
  return place && place.ownerId !== saverId ? { saverId, placeId: place.id } : null;
}

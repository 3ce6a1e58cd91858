import type { Place } from '../schemas/place';

export type ExportedPlace = Pick<Place, 'title' | 'story' | 'category' | 'lat' | 'lng'>;

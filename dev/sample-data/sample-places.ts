import type { Category } from '@domain/schemas/place';
import { MONTEVIDEO_PLACES } from './places/montevideo-places';
import type { SamplePlace } from './places/sample-place';
import { WORLD_PLACES } from './places/world-places';

const INVENTED_CATEGORIES: Category[] = ['cafe_bar', 'stay'];
const INVENTED_PLACE_NOTICE = 'Sample data: this place is invented.';
const REAL_PLACE_NOTICE = 'Sample data about a real place. Check the details before you go.';

function appendSampleNotice(place: SamplePlace): SamplePlace {
  const notice = INVENTED_CATEGORIES.includes(place.category) ? INVENTED_PLACE_NOTICE : REAL_PLACE_NOTICE;
  return { ...place, story: `${place.story}\n\n${notice}` };
}

export const SAMPLE_PLACES: SamplePlace[] = [
  ...MONTEVIDEO_PLACES.map((place) => ({ ...place, city: 'Montevideo', isNearCity: false, country: 'UY' })),
  ...WORLD_PLACES,
].map(appendSampleNotice);

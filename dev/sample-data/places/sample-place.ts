import type { PlaceContent } from '@domain/schemas/place';
import type { SceneName } from '../posters/scene-catalog';
import type { SampleAccountId } from '../sample-accounts';

export interface SamplePlace extends PlaceContent {
  id: string;
  ownerId: SampleAccountId;
  /** One photo is drawn for each scene. The first is the cover. */
  scenes: SceneName[];
}

import seedrandom from 'seedrandom';
import { type Palette, PALETTES } from './palettes';

/** Scenes are drawn in these units. Subjects stay near the center, which square and 16:9 crops keep. */
export const SCENE_SIZE = { width: 400, height: 300 };

export interface SceneContext {
  colors: Palette;
  /** The horizontal position of the sun or moon, which its reflection shares. */
  sunX: number;
  pickNumber(min: number, max: number): number;
  pickItem<Item>(items: Item[]): Item;
}

export function createSceneContext(seed: string): SceneContext {
  const getRandom = seedrandom(seed);
  const pickNumber = (min: number, max: number): number => min + getRandom() * (max - min);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(pickNumber(0, items.length))];
  return { colors: pickItem(Object.values(PALETTES)), sunX: pickNumber(255, 315), pickNumber, pickItem };
}

import { type SceneName, SCENES } from './scene-catalog';
import { createSceneContext, SCENE_SIZE } from './scene-context';
import { mirrorShape, serializeShape } from './shapes';

export const POSTER_SIZE = { width: 1200, height: 900 };

/** `seed` determines the time of day, the orientation and the details of the scene. */
export function createPosterSvg(sceneName: SceneName, seed: string): string {
  const context = createSceneContext(seed);
  const scene = SCENES[sceneName](context);
  return serializeShape([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${POSTER_SIZE.width}" height="${POSTER_SIZE.height}" viewBox="0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}">`,
    context.pickItem([scene, mirrorShape(SCENE_SIZE.width / 2, scene)]),
    '</svg>',
  ]);
}

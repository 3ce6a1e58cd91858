import type { SceneContext } from '../scene-context';
import { drawLine, drawPath, drawRect, getArchPath, moveShape, type Shape } from '../shapes';
import { drawSeascape, drawSky, drawSkyline } from './landscape';
import { drawSailboat } from './objects';

/** The sea or rooftops, as seen from an upper floor. */
export function drawView(context: SceneContext): Shape {
  const sea = [drawSeascape(context, 150), moveShape(150, 172, 0.6, drawSailboat(context))];
  const rooftops = [drawSky(context), drawSkyline(context, 180)];
  return context.pickItem([sea, rooftops]);
}

export function drawRoomWithView(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const windows = pickItem([
    getArchPath(96, 36, 98, 158) + getArchPath(206, 36, 98, 158),
    'M96 44H200V194H96ZM200 44H304V194H200Z',
    getArchPath(96, 30, 208, 164),
  ]);
  return [
    moveShape(-40, 0, 1, drawView(context)),
    drawPath(`M0 0H400V300H0Z${windows}`, pickItem(colors.walls)),
    drawLine(windows, colors.stone, 6),
    drawRect(84, 194, 232, 7, colors.stone, 2),
  ];
}

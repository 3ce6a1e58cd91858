import { range, times } from 'lodash-es';
import { drawPendantLamp } from '../elements/objects';
import { drawPottedPlant } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import { drawArch, drawLine, drawPath, drawRect, fadeShape, moveShape, type Shape } from '../shapes';

/** A counter with stools, in front of two shelves that `drawItem` fills. */
function drawCounter(context: SceneContext, itemSpacing: number, drawItem: (fill: string) => Shape): Shape {
  const { colors, pickNumber, pickItem } = context;
  const wall = mixColors(pickItem(colors.walls), colors.ink, 0.62);
  const stool = [
    drawLine('M-10 0L-15 60M10 0L15 60M-12 28H12', colors.ink, 3),
    drawRect(-19, -7, 38, 10, colors.accent, 5),
  ];
  const drawShelf = (y: number): Shape => [
    range(112, 292, itemSpacing).map((x) =>
      moveShape(
        x,
        y,
        pickNumber(0.85, 1.1),
        drawItem(pickItem([colors.leaf, colors.accent, colors.ink, colors.water, colors.stone])),
      ),
    ),
    drawRect(98, y, 204, 4, colors.ink),
  ];
  return [
    drawRect(0, 0, 400, 300, wall),
    drawArch(90, 16, 220, 190, colors.ink),
    drawArch(98, 24, 204, 180, mixColors(colors.glow, colors.accent, 0.22)),
    drawArch(128, 54, 144, 150, colors.glow),
    [128, 180].map(drawShelf),
    drawRect(0, 204, 400, 96, mixColors(wall, colors.accent, 0.25)),
    fadeShape(
      0.25,
      times(20, (index) => drawRect(index * 21, 204, 2, 96, colors.ink)),
    ),
    drawRect(0, 198, 400, 9, colors.stone),
    [50, 350].map((x) => moveShape(x, pickNumber(60, 96), 1.1, drawPendantLamp(context))),
    moveShape(52, 198, 1.2, drawPottedPlant(context)),
    [336, 358].map((x) =>
      moveShape(x, 198, 1, drawPath('M-7 -27H7Q8 -14 1 -12V-2L6 0H-6L-1 -2V-12Q-8 -14 -7 -27Z', colors.glow)),
    ),
    [80, 160, 240, 320].map((x) => moveShape(x, 244, 1, stool)),
  ];
}

export function drawBar(context: SceneContext): Shape {
  return drawCounter(context, 19.5, (fill) => [
    drawPath('M-6 0V-21L-2 -27V-37H2V-27L6 -21V0Z', fill),
    drawRect(-4, -16, 8, 9, context.colors.sand),
  ]);
}

export function drawBookshelves(context: SceneContext): Shape {
  return drawCounter(context, 11, (fill) => [
    drawRect(-5, -35, 10, 35, fill, 1),
    drawLine('M-3 -28H3M-3 -8H3', context.colors.sand, 1.3),
  ]);
}

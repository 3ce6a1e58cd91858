import { range, times } from 'lodash-es';
import { drawRoomWithView, drawView } from '../elements/interior';
import {
  drawAwning,
  drawBicycle,
  drawBrickPatches,
  drawGarland,
  drawPavement,
  drawPendantLamp,
  drawTableWithChairs,
  drawWindow,
} from '../elements/objects';
import { drawPottedPlant, drawVine } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  fadeShape,
  moveShape,
  rotateShape,
  type Shape,
} from '../shapes';

export function drawCafeFront(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const frame = mixColors(pickItem([colors.leaf, colors.water, colors.accent]), colors.ink, 0.5);
  return [
    drawRect(0, 0, 400, 300, pickItem(colors.walls)),
    drawBrickPatches(context, 0, 90),
    drawBrickPatches(context, 310, 400),
    [120, 200, 280].map((x) => moveShape(x, 48, 1.5, drawWindow(context))),
    drawRect(88, 66, 224, 184, frame, 2),
    drawRect(102, 128, 130, 86, colors.glow),
    drawRect(248, 128, 50, 92, colors.glow),
    fadeShape(
      0.55,
      times(9, (index) =>
        drawRect(109 + index * 13.5, 166, 8, 12, pickItem([colors.accent, colors.leaf, colors.stone]), 2),
      ),
    ),
    drawLine('M167 128V214M102 179H232M248 190H298', frame, 2.5),
    moveShape(198, 90, 0.36, drawCup(context, colors.stone)),
    drawLine('M124 82H170M230 82H276', colors.glow, 1.5),
    moveShape(200, 126, 1.04, drawAwning(context, 13, pickItem([colors.accent, colors.leaf, colors.water]))),
    drawPavement(context, 248),
    fadeShape(colors.isNight ? 0.35 : 0, drawPath('M102 250H298L340 300H60Z', colors.glow)),
    moveShape(pickNumber(70, 100), 276, 1.5, drawTableWithChairs(context)),
    moveShape(342, 264, 1.5, pickItem([drawPottedPlant, drawBicycle])(context)),
    moveShape(36, pickNumber(30, 70), 1.2, drawVine(context)),
  ];
}

function drawCup({ colors }: SceneContext, fill: string): Shape {
  return [
    drawEllipse(0, 0, 48, 7, colors.stone),
    drawLine('M30 -38C56 -42 52 -12 24 -14', fill, 6),
    drawPath('M-34 -46H34C34 -16 24 -1 12 -1H-12C-24 -1 -34 -16 -34 -46Z', fill),
    drawEllipse(0, -46, 34, 7, colors.stone),
    drawEllipse(0, -45.5, 29, 4.6, '#6B3F2A'),
  ];
}

export function drawCoffee(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const crust = mixColors(colors.glow, '#B5651D', 0.5);
  const croissant = [-52, 52, -27, 27, 0].map((degrees) =>
    moveShape(
      0,
      20,
      1,
      rotateShape(
        degrees,
        drawEllipse(0, -36, 10, 15 - Math.abs(degrees) / 7, mixColors(crust, colors.accent, Math.abs(degrees) / 160)),
      ),
    ),
  );
  const cake = [
    drawPath('M-28 -2V-26L26 -36V-2Z', crust),
    drawLine('M-27 -12H25M-27 -26L25 -35', colors.stone, 4),
    drawCircle(12, -40, 5, colors.accent),
  ];
  return [
    drawRoomWithView(context),
    drawRect(0, 216, 400, 84, mixColors(colors.sand, colors.ink, 0.55)),
    fadeShape(0.18, drawPath('M96 216H304L360 300H40Z', colors.glow)),
    moveShape(52, 236, 2.1, drawPottedPlant(context)),
    moveShape(168, 254, 1.15, [
      drawCup(context, pickItem([colors.accent, colors.glow])),
      fadeShape(0.75, drawLine('M-9 -60q-9-10 0-20t0-20M9 -60q-8-8 0-16t0-16', colors.stone, 2.6)),
    ]),
    moveShape(292, 260, 1, [drawEllipse(0, 0, 48, 8, colors.stone), pickItem([croissant, cake])]),
  ];
}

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

export function drawTerrace(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  return [
    drawView(context),
    times(25, (index) =>
      moveShape(index * 17, 240, 1, drawPath('M-3 0Q-8 -12 -2 -26L-4 -36H4L2 -26Q8 -12 3 0Z', colors.stone)),
    ),
    drawRect(0, 200, 400, 7, colors.stone),
    drawPavement(context, 238),
    moveShape(pickNumber(180, 220), 274, 2, drawTableWithChairs(context)),
    [44, 358].map((x) => moveShape(x, 272, pickNumber(1.8, 2.4), drawPottedPlant(context))),
    drawGarland(context, -20, 240, 36),
    drawGarland(context, 240, 440, 36),
  ];
}

import { times } from 'lodash-es';
import { drawRoomWithView, drawView } from '../elements/interior';
import {
  drawAwning,
  drawBicycle,
  drawBrickPatches,
  drawGarland,
  drawPavement,
  drawTableWithChairs,
  drawWindow,
} from '../elements/objects';
import { drawPottedPlant, drawVine } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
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

import { times } from 'lodash-es';
import { drawRoomWithView } from '../elements/interior';
import { drawHills, drawMountains, drawSky, drawWater } from '../elements/landscape';
import { drawDoor, drawPerson, drawWindow } from '../elements/objects';
import { drawForegroundLeaves, drawPine, drawPineRow, drawPottedPlant } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  fadeShape,
  mirrorShape,
  moveShape,
  type Shape,
} from '../shapes';

export function drawBedroom(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const blanket = pickItem([colors.accent, colors.water, colors.leaf]);
  const wood = mixColors(colors.sand, colors.ink, 0.7);
  const curtain = drawPath('M66 22H118Q116 100 84 140L94 206H66Z', mixColors(colors.stone, blanket, 0.25));
  return [
    drawRoomWithView(context),
    curtain,
    mirrorShape(200, curtain),
    drawLine('M58 22H342', colors.ink, 3),
    drawRect(0, 262, 400, 38, mixColors(colors.sand, colors.ink, 0.35)),
    drawRect(112, 184, 176, 60, wood, 10),
    [126, 204].map((x) => drawRect(x, 194, 70, 28, colors.stone, 11)),
    drawPath('M114 218H286L300 240H100Z', mixColors(colors.stone, colors.ink, 0.1)),
    drawPath('M103 232H297L322 268V292H78V268Z', blanket),
    fadeShape(0.2, drawRect(78, 268, 244, 24, colors.ink)),
    times(10, (index) => drawPath(`M${110 + index * 20} 246l7 6l-7 6l-7-6Z`, colors.stone)),
    drawRect(326, 224, 48, 46, wood, 3),
    fadeShape(0.25, drawCircle(350, 192, 32, colors.glow)),
    drawLine('M350 200V223M342 223h16', colors.ink, 3),
    drawPath('M333 203L340 178H360L367 203Z', colors.glow),
    moveShape(42, 274, 2, drawPottedPlant(context)),
  ];
}

/** Stands `shelter`, which is drawn around the origin, in a mountain clearing. */
function drawClearing(context: SceneContext, shelter: Shape): Shape {
  const { colors, pickNumber } = context;
  return [
    drawSky(context),
    drawMountains(context, 196),
    drawPineRow(context, 206, 0.55, mixColors(colors.leaf, colors.haze, 0.35)),
    drawHills(context, 226, 14, colors.grass),
    drawPath('M188 244Q196 270 140 300H216Q232 268 212 244Z', colors.sand),
    moveShape(200, 246, 1, [fadeShape(0.2, drawEllipse(-8, 0, 92, 6, colors.ink)), shelter]),
    [26, 74, 334, 380].map((x) =>
      moveShape(x, pickNumber(256, 284), pickNumber(1.3, 2.1), drawPine(mixColors(colors.leaf, colors.ink, 0.4))),
    ),
    drawForegroundLeaves(context),
  ];
}

export function drawCabin(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const triangularCabin = [
    drawPath('M-62 0L0 -112L62 0Z', colors.accent),
    drawPath('M-20 -56L0 -92L20 -56ZM-30 -4V-46H30V-4Z', colors.glow),
    drawLine('M0 -92V-56M-10 -46V-4M10 -46V-4M-70 -1H70', colors.ink, 2.4),
    drawLine('M-66 0L0 -114L66 0', colors.ink, 7),
  ];
  const cottage = [
    fadeShape(0.6, drawLine('M34 -104q-10-10 2-18t4-20', colors.stone, 5)),
    drawRect(-64, -54, 128, 54, colors.accent),
    fadeShape(
      0.2,
      times(6, (index) => drawRect(-64, index * 9 - 50, 128, 1.2, colors.ink)),
    ),
    drawPath('M-74 -52L-52 -86H28V-98H40V-86H52L74 -52Z', colors.ink),
    [-40, 40].map((x) => moveShape(x, -16, 0.9, drawWindow(context))),
    moveShape(0, 0, 0.85, drawDoor(context, colors.leaf)),
  ];
  return drawClearing(context, pickItem([triangularCabin, cottage]));
}

export function drawYurt(context: SceneContext): Shape {
  const { colors } = context;
  return drawClearing(context, [
    drawLine('M18 -76V-98', colors.ink, 4),
    drawRect(-70, -46, 140, 46, colors.stone, 3),
    drawPath('M-75 -44Q-44 -76 0 -84Q44 -76 75 -44Z', mixColors(colors.stone, colors.sand, 0.7)),
    drawRect(-71, -45, 142, 11, colors.accent),
    times(11, (index) => drawPath(`M${index * 13 - 65} -43l4 3.5l-4 3.5l-4-3.5Z`, colors.stone)),
    drawRect(-15, -36, 30, 36, colors.accent),
    drawRect(-10, -31, 20, 31, colors.glow),
  ]);
}

export function drawHouseboat(context: SceneContext): Shape {
  const { colors } = context;
  const boat = [
    fadeShape(0.2, drawEllipse(0, 6, 116, 9, colors.ink)),
    drawRect(-76, -66, 136, 46, colors.stone, 4),
    drawRect(-84, -72, 152, 8, colors.accent, 4),
    drawRect(30, -94, 7, 22, colors.ink),
    [-54, -23, 8, 39].map((x) => [drawCircle(x, -45, 10, colors.ink), drawCircle(x, -45, 7.5, colors.glow)]),
    [-60, -30].map((x) => moveShape(x, -72, 0.7, drawPottedPlant(context))),
    moveShape(82, -26, 1.2, drawPerson(context)),
    drawPath('M-108 -26H70L118 -34Q110 -6 90 4H-94Q-106 -6 -108 -26Z', colors.ink),
    drawLine('M-106 -22H70L114 -29', colors.accent, 4),
  ];
  return [
    drawSky(context),
    drawHills(context, 178, 36, colors.haze),
    drawHills(context, 192, 16, mixColors(colors.leaf, colors.haze, 0.4)),
    drawWater(context, 192),
    moveShape(198, 238, 1.05, boat),
    drawForegroundLeaves(context),
  ];
}

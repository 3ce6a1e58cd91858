import { times } from 'lodash-es';
import { drawSeascape, drawSky, drawSkyline } from '../elements/landscape';
import {
  drawAwning,
  drawBicycle,
  drawBrickPatches,
  drawDoor,
  drawGarland,
  drawPavement,
  drawPerson,
  drawSailboat,
  drawStreetLamp,
  drawWindow,
} from '../elements/objects';
import { drawFlowerBush, drawPottedPlant, drawVine } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  fadeShape,
  getArchPath,
  moveShape,
  rotateShape,
  type Shape,
} from '../shapes';

export function drawArchway(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const opening = getArchPath(136, 62, 128, 192);
  return [
    moveShape(-60, 0, 1, drawSeascape(context, 176)),
    moveShape(pickNumber(170, 230), 200, 0.65, drawSailboat(context)),
    times(12, (index) => drawLine(`M${134 + index * 12} 254V222h12`, colors.ink, 1.6)),
    drawPath(`M0 0H400V254H0Z${opening}`, pickItem(colors.walls)),
    drawBrickPatches(context, 0, 120),
    drawBrickPatches(context, 280, 400),
    drawPath(getArchPath(120, 46, 160, 208) + opening, colors.stone),
    fadeShape(
      0.25,
      moveShape(
        200,
        126,
        1,
        times(10, (index) => rotateShape(index * 20 - 90, drawLine('M0 -65V-79', colors.ink, 1))),
      ),
    ),
    drawPavement(context, 254),
    fadeShape(0.4, drawPath('M136 254H264L300 300H70Z', colors.stone)),
    moveShape(pickNumber(60, 90), 40, 1.7, drawVine(context)),
    moveShape(322, 264, 1.8, drawStreetLamp(context)),
    moveShape(88, 266, 1.5, pickItem([drawPottedPlant, drawBicycle])(context)),
  ];
}

export function drawDoorway(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const cat = [
    drawPath('M-8 0Q-11 -14 -4 -20L-6 -32L-1 -28H3L8 -32L7 -20Q10 -10 7 0Z', colors.ink),
    drawLine('M-6 -1Q-20 0 -16 -13', colors.ink, 2.4),
  ];
  return [
    drawRect(0, 0, 400, 300, pickItem(colors.walls)),
    drawBrickPatches(context, 0, 400),
    fadeShape(0.18, drawRect(0, 214, 400, 44, colors.ink)),
    drawPavement(context, 256),
    moveShape(200, 250, 3.3, drawDoor(context, pickItem([colors.accent, colors.leaf, colors.water]))),
    drawCircle(206, 196, 2.6, colors.glow),
    drawRect(138, 250, 124, 10, mixColors(colors.stone, colors.ink, 0.15)),
    [70, 330].map((x) => [
      moveShape(x, 180, 2.5, drawWindow(context)),
      moveShape(x, 186, 0.8, drawFlowerBush(context)),
      drawRect(x - 31, 184, 62, 11, colors.ink, 2),
    ]),
    fadeShape(0.1, drawPath('M0 0H400V30L0 170Z', colors.ink)),
    moveShape(pickNumber(70, 130), 30, 1.9, drawVine(context)),
    moveShape(116, 266, 1.6, drawPottedPlant(context)),
    moveShape(pickNumber(272, 296), 266, 1.3, cat),
  ];
}

export function drawMarket(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const drawCrate = (x: number): Shape => {
    const fruitColor = pickItem([colors.accent, colors.glow, colors.grass, colors.walls[0]]);
    return [
      [
        [-8, -38],
        [0, -38],
        [8, -38],
        [-4, -44],
        [4, -44],
      ].map(([offsetX, y]) => drawCircle(x + offsetX, y, 4.3, fruitColor)),
      drawRect(x - 13, -37, 26, 10, colors.stone, 1),
    ];
  };
  const drawStall = (awningColor: string): Shape => [
    fadeShape(0.6, drawRect(-54, -90, 108, 64, colors.ink)),
    drawLine('M-54 0V-90M54 0V-90', colors.ink, 2.5),
    moveShape(pickNumber(-30, 30), -6, 2, drawPerson(context)),
    [-42, -14, 14, 42].map(drawCrate),
    drawRect(-57, -28, 114, 26, mixColors(awningColor, colors.ink, 0.25)),
    moveShape(0, -90, 1, drawAwning(context, 7, awningColor)),
  ];
  return [
    drawSky(context),
    drawSkyline(context, 150),
    drawPavement(context, 230),
    moveShape(56, 246, 0.95, drawStall(colors.water)),
    moveShape(344, 246, 0.95, drawStall(colors.leaf)),
    moveShape(200, 262, 1.25, drawStall(colors.accent)),
    drawGarland(context, 0, 400, 36),
  ];
}

import { times } from 'lodash-es';
import { drawHills, drawSky, drawSkyline, drawWater } from '../elements/landscape';
import { drawBench, drawPerson, drawStreetLamp } from '../elements/objects';
import { drawAnyTree, drawFlowerBush, drawForegroundLeaves, drawLeaves, drawTree } from '../elements/plants';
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

export function drawPark(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  return [
    drawSky(context),
    drawSkyline(context, 190),
    drawHills(context, 196, 16, mixColors(colors.grass, colors.horizon, 0.3)),
    times(6, (index) =>
      moveShape(
        index * 76 + pickNumber(0, 30),
        204,
        pickNumber(0.45, 0.65),
        drawTree(context, mixColors(colors.leaf, colors.haze, 0.4)),
      ),
    ),
    drawRect(0, 203, 400, 97, colors.grass),
    drawPath('M226 203C150 222 270 240 130 300H256C320 240 186 224 238 203Z', colors.sand),
    fadeShape(0.15, [drawEllipse(104, 256, 76, 8, colors.ink), drawEllipse(334, 240, 44, 5, colors.ink)]),
    moveShape(
      pickNumber(76, 100),
      254,
      pickNumber(1.8, 2.2),
      drawTree(context, pickItem([colors.leaf, ...colors.walls.slice(0, 2)])),
    ),
    moveShape(338, 240, 1.25, drawAnyTree(context)),
    moveShape(146, 256, 1.1, drawBench(context)),
    moveShape(282, 266, 1.15, drawStreetLamp(context)),
    moveShape(228, 250, 1, drawPerson(context)),
    [30, 92, 350].map((x) => moveShape(x, 303, pickNumber(1, 1.5), drawFlowerBush(context))),
  ];
}

export function drawPond(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const bridge = [
    drawLine('M-80 0Q0 -50 80 0', colors.accent, 7),
    drawLine(
      'M-80 -20Q0 -70 80 -20M-80 0v-24M-48 -16v-23M-16 -24v-23M16 -24v-23M48 -16v-23M80 0v-24',
      colors.accent,
      2.8,
    ),
    fadeShape(0.2, drawLine('M-76 10Q0 52 76 10', colors.ink, 8)),
  ];
  const lily = [drawEllipse(0, 0, 14, 4, colors.grass), moveShape(0, 0, 0.2, drawLeaves(colors.stone))];
  return [
    drawSky(context),
    drawHills(context, 168, 34, colors.haze),
    times(9, (index) => drawCircle(index * 50, 186, pickNumber(22, 36), mixColors(colors.leaf, colors.haze, 0.5))),
    drawWater(context, 188),
    drawPath('M0 186Q110 188 138 222Q90 244 0 246ZM400 186Q290 188 262 222Q320 244 400 240Z', colors.grass),
    moveShape(62, 222, pickNumber(1.5, 1.9), drawTree(context, mixColors(colors.accent, colors.stone, 0.5))),
    moveShape(352, 218, pickNumber(1.1, 1.4), drawTree(context)),
    moveShape(200, 214, 1, bridge),
    times(6, (index) => moveShape(90 + index * 48, pickNumber(252, 290), pickNumber(0.8, 1.3), lily)),
    drawForegroundLeaves(context),
  ];
}

export function drawGarden(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const petalColors = [colors.accent, colors.stone, mixColors(colors.accent, colors.stone, 0.5)];
  const drawRoseArch = (foliage: string): Shape => [
    drawLine('M-62 0V-84M62 0V-84', colors.stone, 6),
    moveShape(0, -84, 1, [
      times(24, (index) =>
        rotateShape(index * 9 - 104, drawCircle(0, pickNumber(-66, -59), pickNumber(8, 12), foliage)),
      ),
      times(52, (index) =>
        rotateShape(index * 4.1 - 105, drawCircle(0, pickNumber(-71, -54), pickNumber(1.4, 3), pickItem(petalColors))),
      ),
    ]),
    [-124, -74, 74, 124].map((x) => moveShape(x, 4, 0.85, drawFlowerBush(context))),
  ];
  return [
    drawSky(context),
    drawHills(context, 192, 30, colors.haze),
    drawRect(0, 196, 400, 104, colors.grass),
    drawPath('M190 196H210L286 300H114Z', colors.sand),
    moveShape(200, 212, 0.5, drawRoseArch(mixColors(colors.leaf, colors.haze, 0.5))),
    moveShape(200, 238, 0.88, drawRoseArch(mixColors(colors.leaf, colors.haze, 0.25))),
    moveShape(pickNumber(192, 208), 240, 1.15, drawPerson(context)),
    moveShape(200, 286, 1.5, drawRoseArch(colors.leaf)),
  ];
}

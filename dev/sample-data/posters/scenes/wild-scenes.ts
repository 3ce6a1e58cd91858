import { times } from 'lodash-es';
import { drawHills, drawMountains, drawRock, drawSky, drawWater } from '../elements/landscape';
import { drawPerson } from '../elements/objects';
import { drawFlowerBush, drawForegroundLeaves, drawLeaves, drawPine, drawPineRow } from '../elements/plants';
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

export function drawWaterfall(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const rockColor = mixColors(colors.haze, colors.ink, 0.5);
  const drawBank = (): Shape => [
    [24, 62, 100, 138].map((x) => moveShape(x, 96, pickNumber(0.5, 0.95), drawPine(colors.leaf))),
    drawPath('M0 84L172 96L166 150L174 190L160 240L0 262Z', rockColor),
    fadeShape(0.25, drawPath('M0 90H96L112 150L90 190L104 248L0 262Z', colors.ink)),
    drawPath('M0 80Q100 80 174 94Q172 110 140 108T80 114T0 120Z', colors.grass),
    moveShape(pickNumber(30, 90), 262, 1.5, drawFlowerBush(context)),
  ];
  return [
    drawSky(context),
    drawWater(context, 228),
    drawRect(160, 98, 80, 136, mixColors(colors.water, colors.stone, 0.6)),
    times(16, (index) => drawRect(170 + index * 3.8, pickNumber(98, 170), 1.8, pickNumber(30, 64), colors.stone, 1)),
    drawBank(),
    mirrorShape(200, drawBank()),
    fadeShape(0.25, drawEllipse(200, 246, 84, 13, colors.stone)),
    times(10, (index) => drawCircle(158 + index * 9.4, pickNumber(229, 236), pickNumber(6, 12), colors.stone)),
    moveShape(276, 292, 1.2, [drawRock(context), moveShape(0, -22, 1, drawPerson(context))]),
    drawForegroundLeaves(context),
  ];
}

export function drawDunes(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const drawDune = (warmth: number): Shape => [
    drawPath('M-320 130Q-110 76 0 0Q130 80 340 110V200H-320Z', mixColors(colors.sand, colors.accent, warmth)),
    fadeShape(0.25, drawPath('M-320 130Q-110 76 0 0C-24 40 60 56 -30 110T-90 200H-320Z', colors.ink)),
  ];
  return [
    drawSky(context),
    moveShape(pickNumber(330, 380), 150, 0.7, drawDune(0.1)),
    moveShape(pickNumber(90, 140), 116, 1, drawDune(0.45)),
    moveShape(pickNumber(220, 260), 196, 1, [drawDune(0.2), moveShape(0, 2, 1, drawPerson(context))]),
    drawForegroundLeaves(context),
  ];
}

export function drawLake(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const canoe = [
    drawPath('M-4 -4L-3 -15H3L4 -4Z', colors.stone),
    drawCircle(0, -18, 3, colors.ink),
    drawPath('M-30 -8Q0 -2 30 -8Q26 2 16 2H-16Q-26 2 -30 -8Z', colors.accent),
    drawLine('M6 -15L-10 7', colors.ink, 1.3),
  ];
  const shoreColor = mixColors(colors.leaf, colors.ink, 0.55);
  return [
    drawSky(context),
    drawMountains(context, 186),
    drawPineRow(context, 186, 0.36, mixColors(colors.leaf, colors.haze, 0.25)),
    drawWater(context, 191),
    moveShape(pickNumber(190, 250), 240, 1.1, canoe),
    drawPath('M0 256Q90 258 170 300H0Z', shoreColor),
    [
      [20, 2.3],
      [62, 1.6],
      [98, 1],
    ].map(([x, scale]) => moveShape(x, 280, scale, drawPine(shoreColor))),
    moveShape(366, 302, 1.5, drawRock(context)),
  ];
}

export function drawTrail(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  return [
    drawSky(context),
    drawHills(context, 160, 56, colors.haze),
    drawHills(context, 186, 44, mixColors(colors.haze, colors.leaf, 0.4)),
    drawHills(context, 204, 26, colors.grass),
    drawPath('M232 203C130 216 290 236 130 300H204C320 234 160 220 238 203Z', colors.sand),
    [34, 66, 100, 306, 340, 376].map((x) =>
      moveShape(x, pickNumber(226, 262), pickNumber(0.7, 1.4), drawPine(colors.leaf)),
    ),
    moveShape(218, 262, 1.3, drawPerson(context)),
    moveShape(304, 302, 1.2, drawFlowerBush(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawForest(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const drawTrunks = (positions: number[], width: number, baseY: number, fill: string): Shape => [
    positions.map((x) =>
      moveShape(x + pickNumber(-10, 10), 0, 1, [
        drawLine('M0 0V300', fill, width),
        drawLine(`M0 ${pickNumber(70, 140)}q${pickItem([-30, 30])} -20 ${pickNumber(-34, 34)} -140`, fill, width / 3),
      ]),
    ),
    drawHills(context, baseY, 16, fill),
  ];
  return [
    drawSky(context),
    drawTrunks([20, 70, 115, 160, 240, 300, 350, 390], 6, 208, colors.haze),
    drawTrunks([50, 130, 275, 330], 11, 236, mixColors(colors.leaf, colors.haze, 0.35)),
    fadeShape(0.18, drawPath('M290 0h30L200 270H110ZM340 0h16L290 270H240Z', colors.glow)),
    moveShape(200, 250, 1.3, drawPerson(context)),
    drawTrunks([22, 84, 372], 20, 282, mixColors(colors.leaf, colors.ink, 0.55)),
    times(26, (index) =>
      drawCircle(
        index * 16,
        pickNumber(-8, 26),
        pickNumber(16, 30),
        pickItem([colors.leaf, mixColors(colors.leaf, colors.ink, 0.4)]),
      ),
    ),
    [60, 120, 290, 345].map((x) => moveShape(x, 302, pickNumber(0.8, 1.3), drawLeaves(colors.grass))),
  ];
}

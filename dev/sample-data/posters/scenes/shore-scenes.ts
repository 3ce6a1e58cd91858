import { times } from 'lodash-es';
import { drawRock, drawSeascape } from '../elements/landscape';
import { drawBench, drawPerson, drawSailboat, drawStreetLamp } from '../elements/objects';
import { drawAnyTree, drawForegroundLeaves, drawPalm, drawTree } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
  drawArch,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  fadeShape,
  moveShape,
  rotateShape,
  type Shape,
} from '../shapes';

export function drawBeach(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const shoreline = `M0 198C${pickNumber(110, 190)} 196 130 222 240 232S370 250 400 ${pickNumber(250, 275)}V300H0Z`;
  const parasol = rotateShape(10, [
    drawLine('M0 0V-56', colors.ink, 1.6),
    drawPath('M-36 -38Q0 -76 36 -38Z', colors.accent),
    drawPath('M-14 -38Q-9 -54 0 -57Q9 -54 14 -38Z', colors.stone),
  ]);
  return [
    drawSeascape(context, 158),
    moveShape(pickNumber(190, 240), 182, 0.75, drawSailboat(context)),
    fadeShape(0.3, moveShape(0, -16, 1.02, drawPath(shoreline, colors.stone))),
    moveShape(0, -5, 1, drawPath(shoreline, colors.stone)),
    drawPath(shoreline, colors.sand),
    moveShape(pickNumber(160, 200), 260, 1, [
      fadeShape(0.15, drawEllipse(0, 1, 40, 7, colors.ink)),
      drawPath('M10 -3h34l12 9h-36Z', colors.water),
      parasol,
    ]),
    moveShape(38, 262, pickNumber(1, 1.25), drawPalm(context)),
    moveShape(74, 278, pickNumber(1.5, 1.85), drawPalm(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawCliffs(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const topY = pickNumber(112, 140);
  const rockColor = mixColors(colors.sand, colors.accent, 0.25);
  const cliff = [
    drawPath('M0 -8Q80 -14 168 4L176 40L168 62L190 96L186 122L214 190H0Z', rockColor),
    fadeShape(0.22, [
      drawPath('M0 0H128L118 46L140 84L126 120L150 190H0Z', colors.ink),
      drawPath('M0 0H62L76 56L58 96L82 190H0Z', colors.ink),
    ]),
    drawPath('M0 -16Q90 -20 168 0L171 11Q140 6 118 14T60 14T0 22Z', colors.grass),
    moveShape(48, -8, 0.75, drawTree(context)),
    moveShape(138, -2, 0.8, drawPerson(context)),
  ];
  return [
    drawSeascape(context, 172),
    moveShape(0, topY, 1, cliff),
    [
      [246, 244, 0.9],
      [318, 272, 1.3],
      [212, 296, 1.6],
    ].map(([x, y, scale]) =>
      moveShape(x, y, scale, [fadeShape(0.7, drawEllipse(0, 0, 38, 3, colors.stone)), drawRock(context)]),
    ),
  ];
}

export function drawRockyShore(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  return [
    drawSeascape(context, 160),
    moveShape(pickNumber(210, 340), 180, 0.55, drawSailboat(context)),
    times(7, (index) =>
      moveShape(70 + index * 44, 226 + index * 10 + pickNumber(-5, 5), pickNumber(0.7, 1.4), drawRock(context)),
    ),
    drawPath('M0 206Q130 204 210 250T350 300H0Z', colors.grass),
    drawPath('M0 250Q110 246 220 300H0Z', colors.leaf),
    moveShape(62, 232, 1.4, drawAnyTree(context)),
    moveShape(128, 240, 1, drawBench(context)),
    moveShape(172, 250, 1.2, drawPerson(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawLighthouse(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const lighthouse = [
    fadeShape(colors.isNight ? 0.35 : 0.2, drawPath('M0 -128L260 -170V-100ZM0 -128L-220 -160V-104Z', colors.glow)),
    drawRect(-58, -26, 50, 30, mixColors(colors.stone, colors.ink, 0.1)),
    drawPath('M-63 -25L-52 -40H-10V-25Z', colors.accent),
    [-49, -34].map((x) => drawRect(x, -18, 7, 10, colors.isNight ? colors.glow : colors.ink)),
    drawPath('M-20 4L-12 -116H12L20 4Z', colors.stone),
    drawPath('M-17.8 -30L-16.4 -50H16.4L17.8 -30ZM-14.9 -74L-13.5 -94H13.5L14.9 -74Z', colors.accent),
    fadeShape(0.16, drawPath('M-20 4L-12 -116H-4L-7 4Z', colors.ink)),
    drawRect(-8, -137, 16, 20, colors.glow),
    drawLine('M-16 -116H16V-123H-16ZM-8 -116V-137M8 -116V-137M0 -148V-154', colors.ink, 1.4),
    drawArch(-11, -148, 22, 12, colors.ink),
    drawArch(-4, -16, 10, 20, colors.ink),
  ];
  return [
    drawSeascape(context, 186),
    drawPath('M0 226Q90 194 170 204T262 250L300 300H0Z', colors.grass),
    moveShape(168, 208, 1.05, lighthouse),
    drawPath('M170 212Q196 236 130 256T70 300H116Q120 276 168 260T180 212Z', colors.sand),
    times(5, (index) =>
      moveShape(244 + index * 13, 240 + index * 17, pickNumber(0.8, 1.1) + index * 0.2, drawRock(context)),
    ),
    drawForegroundLeaves(context),
  ];
}

export function drawPier(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  return [
    drawSeascape(context, 160),
    moveShape(pickNumber(290, 330), 226, 1.4, drawSailboat(context)),
    moveShape(pickNumber(50, 100), 186, 0.7, drawSailboat(context)),
    drawPath('M168 192H212L280 300H70Z', mixColors(colors.sand, colors.accent, 0.15)),
    times(9, (index) => {
      const depth = (index / 8) ** 1.6;
      const [leftX, rightX, y] = [168 - 98 * depth, 212 + 68 * depth, 192 + 108 * depth];
      const posts = [leftX, rightX].map((x) => moveShape(x, y, 0.4 + depth, drawRect(-3.5, -22, 7, 30, colors.ink, 2)));
      return [fadeShape(0.25, drawLine(`M${leftX} ${y}H${rightX}`, colors.ink, 1)), index % 2 ? posts : []];
    }),
    moveShape(168, 202, 1.15, drawStreetLamp(context)),
    moveShape(198, 200, 1.15, [drawPerson(context), drawLine('M4 -17Q22 -44 42 -46V4', colors.ink, 0.6)]),
  ];
}

import { times } from 'lodash-es';
import { drawHills, drawSky, drawSkyline, drawWater } from '../elements/landscape';
import { drawDoor, drawPerson, drawWindow } from '../elements/objects';
import { drawCypress, drawFlowerBush, drawForegroundLeaves, drawPineRow, drawTree, drawVine } from '../elements/plants';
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
  getArchPath,
  moveShape,
  rotateShape,
  type Shape,
} from '../shapes';

export function drawFortress(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const wall = mixColors(colors.sand, colors.accent, pickNumber(0.35, 0.6));
  const drawBattlement = (x: number, merlonCount: number, height: number, fill: string): Shape => [
    drawRect(x, -height, merlonCount * 12 - 5, height + 20, fill),
    times(merlonCount, (index) => drawRect(x + index * 12, -height - 6, 7, 7, fill)),
    drawArch(x + merlonCount * 6 - 6, 12 - height, 7, 14, colors.isNight ? colors.glow : colors.ink),
  ];
  const fortress = [
    drawLine('M0 -92V-126', colors.ink, 1.3),
    drawPath('M1 -126q12 -2 24 7q-12 6 -24 6Z', colors.accent),
    drawBattlement(-22, 4, 92, wall),
    drawBattlement(-64, 11, 42, mixColors(wall, colors.ink, 0.22)),
    drawBattlement(-88, 3, pickNumber(54, 74), wall),
    drawBattlement(57, 3, pickNumber(54, 74), wall),
    drawArch(-12, -32, 24, 40, colors.ink),
  ];
  return [
    drawSky(context),
    drawHills(context, 206, 40, colors.haze),
    moveShape(190, 178, 1, fortress),
    drawPath('M0 232Q80 180 190 180T400 240V300H0Z', colors.grass),
    drawPath('M180 180C150 214 280 222 170 300H236C310 222 180 210 200 180Z', colors.sand),
    [48, 78, 316, 350].map((x) => moveShape(x, pickNumber(240, 270), pickNumber(0.7, 1.1), drawCypress(context))),
    moveShape(232, 256, 1, drawPerson(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawRuins(context: SceneContext): Shape {
  const { colors, pickNumber, pickItem } = context;
  const openings = times(4, (index) => getArchPath(84 + index * 60, 142, 40, 96)).join('');
  const upperOpenings = times(4, (index) => getArchPath(90 + index * 30, 96, 16, 28)).join('');
  const arcade = `M68 238V92H80V82H196V90H216V108H232V126H296V136H320V170H328V238Z${openings}${upperOpenings}`;
  return [
    drawSky(context),
    drawHills(context, 200, 50, colors.haze),
    drawHills(context, 228, 16, colors.grass),
    moveShape(-8, 0, 1, drawPath(arcade, mixColors(colors.sand, colors.ink, 0.45))),
    drawPath(arcade, mixColors(colors.stone, colors.accent, pickNumber(0.1, 0.4))),
    fadeShape(0.2, drawLine('M68 132H294M68 166H84M124 166h20M184 166h20M244 166h20M304 166h16', colors.ink, 2)),
    moveShape(92, 84, 0.55, drawVine(context)),
    [66, 318].map((x) => moveShape(x, 246, 1, drawFlowerBush(context))),
    moveShape(pickItem([164, 224]), 250, 1.15, drawPerson(context)),
    drawHills(context, 292, 22, colors.leaf),
    drawForegroundLeaves(context),
  ];
}

export function drawTemple(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const storey = [
    drawRect(-38, -36, 76, 36, colors.accent),
    [-28, -8, 12].map((x) => drawRect(x, -26, 16, 20, colors.glow)),
    drawPath('M-68 -42Q-42 -38 -26 -56H26Q42 -38 68 -42Q60 -31 44 -31H-44Q-60 -31 -68 -42Z', colors.ink),
  ];
  return [
    drawSky(context),
    drawHills(context, 180, 60, colors.haze),
    drawPineRow(context, 218, 0.6, mixColors(colors.leaf, colors.haze, 0.45)),
    drawRect(0, 228, 400, 72, colors.grass),
    drawPath('M178 236H212L250 300H140Z', colors.sand),
    drawLine('M195 96V58M191 70h8M189 78h12', colors.ink, 2),
    [
      [132, 0.7],
      [177, 0.85],
      [230, 1],
    ].map(([y, scale]) => moveShape(195, y, scale, storey)),
    drawPath('M135 240v-6h10v-6h100v6h10v6Z', colors.stone),
    moveShape(56, 266, pickNumber(1.4, 1.8), drawTree(context, mixColors(colors.accent, colors.stone, 0.5))),
    moveShape(340, 254, 1.1, drawTree(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawMill(context: SceneContext): Shape {
  const { colors } = context;
  const wheel = [
    drawLine('M0 32a32 32 0 1 1 .1 0', colors.ink, 4),
    times(12, (index) => rotateShape(index * 30 + 8, drawLine('M0 0V-40h7', colors.ink, 2.4))),
  ];
  return [
    drawSky(context),
    drawHills(context, 186, 44, colors.haze),
    drawHills(context, 214, 18, colors.grass),
    moveShape(72, 226, 1.6, drawTree(context)),
    drawRect(116, 138, 140, 96, colors.stone),
    fadeShape(0.18, drawRect(116, 138, 140, 9, colors.ink)),
    drawPath('M106 140L130 102H146V86H158V102H242L266 140Z', colors.accent),
    [146, 196].map((x) => moveShape(x, 176, 0.8, drawWindow(context))),
    moveShape(170, 232, 0.85, drawDoor(context, colors.leaf)),
    moveShape(256, 204, 1.1, wheel),
    moveShape(346, 233, 1.2, drawFlowerBush(context)),
    drawWater(context, 232),
    drawForegroundLeaves(context),
  ];
}

export function drawPitch(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const net = [
    times(15, (index) => drawLine(`M${130 + index * 10} 150v66`, colors.stone, 0.6)),
    times(6, (index) => drawLine(`M120 ${160 + index * 10}h160`, colors.stone, 0.6)),
  ];
  const ball = [
    drawCircle(0, 0, 17, colors.stone),
    drawPath('M0 -7L6.6 -2L4 5.6H-4L-6.6 -2Z', colors.ink),
    times(5, (index) => rotateShape(index * 72, drawPath('M0 -11L6 -16Q0 -18 -6 -16Z', colors.ink))),
  ];
  return [
    drawSky(context),
    drawSkyline(context, 170),
    times(11, (index) => drawCircle(index * 40, 192, pickNumber(22, 34), colors.leaf)),
    drawRect(0, 204, 400, 96, colors.grass),
    fadeShape(0.1, [drawRect(0, 226, 400, 14, colors.ink), drawRect(0, 260, 400, 24, colors.ink)]),
    fadeShape(0.6, [net, drawLine('M0 218H400M84 218L50 244H350L316 218', colors.stone, 1.6)]),
    drawLine('M120 218V150H280V218', colors.stone, 4),
    moveShape(pickNumber(160, 240), 252, 1, [fadeShape(0.25, drawEllipse(-5, 16, 20, 4, colors.ink)), ball]),
  ];
}

import { times } from 'lodash-es';
import { drawHills, drawSky, drawSkyline } from '../elements/landscape';
import { drawDoor, drawPavement, drawPerson, drawWindow } from '../elements/objects';
import { drawAnyTree, drawFlowerBush, drawForegroundLeaves, drawPalm } from '../elements/plants';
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
  mirrorShape,
  moveShape,
  type Shape,
} from '../shapes';

/** Stands `landmark`, which is drawn around the origin, in a town square. */
function drawSquare(context: SceneContext, landmark: Shape, drawSideTree = drawAnyTree): Shape {
  const { colors, pickNumber } = context;
  const trees = [
    moveShape(pickNumber(40, 62), 240, pickNumber(1.15, 1.45), drawSideTree(context)),
    moveShape(40, 246, 1.1, drawFlowerBush(context)),
  ];
  return [
    drawSky(context),
    drawSkyline(context, 214),
    drawHills(context, 222, 12, mixColors(colors.leaf, colors.haze, 0.4)),
    drawPavement(context, 232),
    fadeShape(0.14, drawEllipse(190, 243, 104, 7, colors.ink)),
    moveShape(200, 242, 1, landmark),
    trees,
    mirrorShape(200, trees),
    moveShape(pickNumber(250, 300), 272, 1.2, drawPerson(context)),
    drawForegroundLeaves(context),
  ];
}

export function drawObelisk(context: SceneContext): Shape {
  const { colors } = context;
  return drawSquare(context, [
    drawPath('M-56 0V-8H-42V-16H-26V-46H-17L-10 -176L0 -194L10 -176L17 -46H26V-16H42V-8H56V0Z', colors.stone),
    fadeShape(0.2, drawPath('M-56 0V-8H-42V-16H-26V-46H-17L-10 -176L0 -194V0Z', colors.ink)),
    drawRect(-12, -38, 24, 15, colors.leaf, 1),
  ]);
}

export function drawStatue(context: SceneContext): Shape {
  const { colors } = context;
  const bronze = mixColors(colors.leaf, colors.ink, 0.45);
  return drawSquare(context, [
    drawPath('M-52 0V-9H-38V-18H-24V-72H-30V-80H30V-72H24V-18H38V-9H52V0Z', colors.stone),
    fadeShape(0.2, drawPath('M-52 0V-9H-38V-18H-24V-72H-30V-80H-10V0Z', colors.ink)),
    drawRect(-5, -56, 22, 15, bronze, 1),
    drawPath('M-22 -80Q-8 -108 -8 -130L-12 -150Q0 -158 12 -150L8 -130Q16 -104 15 -80Z', bronze),
    drawLine('M9 -149L22 -161L27 -180M-10 -148L-21 -133L-10 -124', bronze, 5.5),
    drawCircle(0, -163, 7.5, bronze),
    drawLine('M4 -128Q6 -104 -4 -85M9 -112L9 -86', colors.grass, 1.2),
  ]);
}

export function drawFountain(context: SceneContext): Shape {
  const { colors } = context;
  const jets = drawLine(
    'M0 -118Q-22 -156 -30 -94M-31 -90Q-46 -88 -48 -58M-56 -54Q-72 -50 -74 -18M-44 -50Q-54 -40 -55 -18',
    mixColors(colors.water, colors.stone, 0.4),
    2.4,
  );
  const fountain = [
    jets,
    mirrorShape(0, jets),
    drawPath('M-16 -18Q-4 -34 -7 -56L-3 -120H3L7 -56Q4 -34 16 -18Z', mixColors(colors.stone, colors.ink, 0.25)),
    drawPath(
      'M-58 -57H58Q40 -37 0 -37T-58 -57ZM-33 -93H33Q22 -78 0 -78T-33 -93ZM-92 0V-15H-97V-22H97V-15H92V0Z',
      colors.stone,
    ),
    drawCircle(0, -120, 6, colors.stone),
    times(11, (index) => drawPath(`M${index * 16 - 80} -14l5 5l-5 5l-5-5Z`, colors.water)),
  ];
  return drawSquare(context, fountain, drawPalm);
}

export function drawMansion(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const wall = pickItem(colors.walls);
  const dome = [
    drawLine('M0 -170V-186', colors.ink, 1.5),
    drawArch(-30, -172, 60, 62, mixColors(colors.water, colors.ink, 0.4)),
  ];
  const mansard = drawPath('M-112 -108L-98 -136H98L112 -108Z', mixColors(colors.haze, colors.ink, 0.65));
  return drawSquare(context, [
    pickItem([dome, mansard]),
    drawRect(-112, -108, 224, 108, wall),
    [-112, -60, -6].map((y) => drawRect(-116, y, 232, 6, colors.stone)),
    [-92, -60, 60, 92].map((x) => [-68, -18].map((y) => moveShape(x, y, 0.95, drawWindow(context)))),
    drawRect(-40, -108, 80, 104, mixColors(wall, colors.ink, 0.35)),
    moveShape(0, -6, 0.95, drawDoor(context, colors.accent)),
    [-42, -26, 19, 35].map((x) => drawRect(x, -108, 7, 104, colors.stone)),
    drawPath('M-52 -104L0 -138L52 -104Z', colors.stone),
    drawCircle(0, -118, 6, wall),
  ]);
}

export function drawTower(context: SceneContext): Shape {
  const { colors, pickItem } = context;
  const wall = mixColors(colors.stone, pickItem(colors.walls), 0.35);
  const glass = colors.isNight ? colors.glow : colors.ink;
  return drawSquare(context, [
    drawLine('M0 -196V-210', colors.ink, 1.5),
    drawArch(-16, -198, 32, 30, colors.accent),
    [-36, 20].map((x) => drawArch(x, -156, 16, 20, colors.accent)),
    drawPath('M-84 0V-70H-34V-140H-19V-174H19V-140H34V-70H84V0Z', wall),
    fadeShape(0.15, drawPath('M-84 0V-70H-34V0ZM-34 0V-140H-24V0Z', colors.ink)),
    drawLine('M-86 -70H86M-37 -140H37M-21 -174H21', colors.stone, 4),
    drawArch(-6, -167, 12, 21, glass),
    [-18, -4, 10].map((x) => [-130, -100].map((y) => drawArch(x, y, 8, 20, glass))),
    [-74, -54, 44, 64].map((x) => [-60, -32].map((y) => drawArch(x, y, 10, 20, glass))),
    drawDoor(context, colors.accent),
  ]);
}

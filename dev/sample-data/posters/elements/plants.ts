import { times } from 'lodash-es';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import { drawCircle, drawPath, drawRect, fadeShape, mirrorShape, moveShape, rotateShape, type Shape } from '../shapes';

// Every plant stands on the origin; `moveShape` positions it in a scene.

export function drawTree({ colors, pickNumber }: SceneContext, foliage = colors.leaf): Shape {
  const highlight = mixColors(foliage, colors.horizon, 0.22);
  return [
    drawCircle(-22, -50, pickNumber(17, 22), foliage),
    drawCircle(22, -50, pickNumber(17, 22), foliage),
    drawCircle(-2, -66, 28, foliage),
    drawCircle(10, -74, pickNumber(14, 18), highlight),
    drawCircle(27, -56, pickNumber(10, 13), highlight),
    drawPath('M-4 0L-2 -28L-16 -47L0 -35L3 -58L3 -31L17 -46L3 -24L4 0Z', colors.ink),
  ];
}

export function drawPine(fill: string): Shape {
  return drawPath('M0 -72L11 -50H6L17 -30H10L23 -8H2V0H-2V-8H-23L-10 -30H-17L-6 -50H-11Z', fill);
}

export function drawPineRow({ pickNumber }: SceneContext, baseY: number, scale: number, fill: string): Shape {
  const spacing = 26 * scale;
  const pines = times(Math.ceil(420 / spacing), (index) =>
    moveShape(index * spacing + pickNumber(-4, 4), baseY + 9 * scale, scale * pickNumber(0.65, 1.1), drawPine(fill)),
  );
  return [pines, drawRect(0, baseY, 400, 300 - baseY, fill)];
}

export function drawCypress({ colors }: SceneContext): Shape {
  return [
    drawPath('M0 -88C14 -55 17 -12 4 0H-4C-17 -12 -14 -55 0 -88Z', colors.leaf),
    fadeShape(0.3, drawPath('M0 -88V0H-4C-17 -12 -14 -55 0 -88Z', colors.ink)),
  ];
}

export function drawPalm({ colors, pickNumber }: SceneContext): Shape {
  const crownX = pickNumber(4, 20);
  const drawFronds = (fill: string): Shape =>
    [-58, -26, 4, 36].map((degrees) =>
      rotateShape(degrees + pickNumber(-6, 6), drawPath('M0 0Q24 -19 47 8Q24 -4 0 0Z', fill)),
    );
  return [
    drawPath(`M-4 0Q-3 -55 ${crownX - 2} -100h4Q3 -55 4 0Z`, colors.ink),
    moveShape(crownX, -100, 1, [
      drawFronds(colors.leaf),
      mirrorShape(0, drawFronds(mixColors(colors.leaf, colors.ink, 0.35))),
      drawCircle(0, 1, 3.5, colors.ink),
    ]),
  ];
}

export function drawAnyTree(context: SceneContext): Shape {
  return context.pickItem([drawTree, drawCypress])(context);
}

export function drawFlowerBush({ colors, pickNumber, pickItem }: SceneContext): Shape {
  const petalColor = pickItem([colors.accent, colors.glow, colors.stone]);
  return [
    drawPath('M-36 0a15 15 0 0 1 14-19a20 20 0 0 1 38-3a17 17 0 0 1 20 22Z', mixColors(colors.leaf, colors.ink, 0.25)),
    times(16, (index) => drawCircle(index * 3.4 - 25, pickNumber(-21, -4), pickNumber(1.1, 2.4), petalColor)),
  ];
}

export function drawLeaves(fill: string): Shape {
  return [-62, -38, -14, 10, 34, 60].map((degrees) =>
    rotateShape(degrees, drawPath('M0 0Q-9 -24 0 -42Q8 -24 0 0Z', fill)),
  );
}

export function drawPottedPlant({ colors }: SceneContext): Shape {
  return [
    moveShape(0, -13, 0.68, drawLeaves(colors.leaf)),
    drawPath('M-7 0L-9 -12H-11V-16H11V-12H9L7 0Z', mixColors(colors.accent, colors.sand, 0.25)),
  ];
}

/** Dark leaves in both bottom corners of the scene. */
export function drawForegroundLeaves({ colors, pickNumber }: SceneContext): Shape {
  const leaves = drawLeaves(mixColors(colors.leaf, colors.ink, 0.7));
  return [8, 52, 392].map((x) => moveShape(x, 308, pickNumber(1, 1.7), leaves));
}

/** A flowering climber, centered on the origin. */
export function drawVine({ colors, pickNumber, pickItem }: SceneContext): Shape {
  const petalColors = [colors.accent, mixColors(colors.accent, colors.stone, 0.5)];
  return [
    times(36, (index) =>
      drawCircle(
        index * 2.8 - 50,
        pickNumber(-12, 26 - index * 0.6),
        pickNumber(6, 11),
        pickItem([colors.leaf, mixColors(colors.leaf, colors.grass, 0.4)]),
      ),
    ),
    times(60, (index) =>
      drawCircle(index * 1.7 - 52, pickNumber(-15, 32 - index * 0.4), pickNumber(1.4, 3.2), pickItem(petalColors)),
    ),
  ];
}

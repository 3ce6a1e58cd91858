import { times } from 'lodash-es';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import {
  drawArch,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  fadeShape,
  mirrorShape,
  moveShape,
  type Shape,
} from '../shapes';

// Unless it takes coordinates, an object stands on the origin; `moveShape` positions it in a scene.

export function drawPerson({ colors }: SceneContext): Shape {
  return [
    drawLine('M-1.5 -12L-3 0M1.5 -12L3.5 0', colors.ink, 2.2),
    drawPath('M-5.5 -10L-4 -23Q0 -27 4 -23L5.5 -10Z', colors.accent),
    drawCircle(0, -28, 3.1, colors.ink),
    drawPath('M-6.5 -29L-3 -30.5Q0 -35 3 -30.5L6.5 -29Z', colors.glow),
  ];
}

export function drawStreetLamp({ colors }: SceneContext): Shape {
  return [
    fadeShape(colors.isNight ? 0.2 : 0, [drawCircle(0, -66, 20, colors.glow), drawCircle(0, -66, 12, colors.glow)]),
    drawPath('M-4 -60L-6 -72H6L4 -60Z', colors.glow),
    drawPath('M-4 0L-1.2 -14V-58L-5 -61H5L1.2 -58V-14L4 0ZM-8 -71L0 -79L8 -71Z', colors.ink),
  ];
}

export function drawPendantLamp({ colors }: SceneContext): Shape {
  return [
    fadeShape(0.13, drawPath('M-15 0H15L58 150H-58Z', colors.glow)),
    drawLine('M0 -120V-10', colors.ink, 1.2),
    drawCircle(0, 1, 5.5, colors.glow),
    drawArch(-16, -16, 32, 16, colors.accent),
  ];
}

export function drawBench({ colors }: SceneContext): Shape {
  return [
    drawLine('M-17 0V-22M17 0V-22', colors.ink, 2),
    [-22, -17, -10].map((y) => drawRect(-22, y, 44, 3.6, colors.accent, 1)),
  ];
}

export function drawSailboat({ colors }: SceneContext): Shape {
  return [
    drawPath('M0 -40V-7H-19Z', colors.stone),
    drawPath('M2 -34Q14 -20 15 -7H2Z', colors.accent),
    drawPath('M-20 -5H19L13 1H-15Z', colors.ink),
  ];
}

export function drawBicycle({ colors }: SceneContext): Shape {
  return [
    drawLine('M-16 0a10 10 0 1 1 .1 0M16 0a10 10 0 1 1 .1 0M-12 -28h7M7 -32h6', colors.ink, 1.7),
    drawLine('M-16 -10L-7 -24H11L-2 -10ZM-2 -10L-8 -27M16 -10L9 -31', colors.accent, 1.8),
  ];
}

export function drawTableWithChairs({ colors }: SceneContext): Shape {
  const chair = drawLine('M-36 -36L-33 -16L-36 0M-33 -16H-20L-18 0', colors.ink, 2.2);
  return [
    chair,
    mirrorShape(0, chair),
    drawLine('M0 -26V-3M-8 0L0 -4L8 0M-16 -27H16', colors.ink, 2.4),
    drawPath('M-11 -34h7l-1 6h-5ZM4 -34h7l-1 6h-5Z', colors.stone),
  ];
}

export function drawWindow({ colors, pickNumber }: SceneContext): Shape {
  const isLit = colors.isNight && pickNumber(0, 1) < 0.75;
  return [
    fadeShape(0.4, drawRect(-15, -27, 30, 26, colors.ink)),
    drawRect(-9, -29, 18, 29, colors.stone),
    drawRect(-7, -27, 14, 25, isLit ? colors.glow : mixColors(colors.water, colors.ink, 0.55)),
    drawLine('M0 -27V-2M-7 -18H7M-11 0H11', colors.stone, 1.3),
  ];
}

export function drawDoor({ colors }: SceneContext, fill: string): Shape {
  return [
    drawArch(-16, -55, 32, 55, colors.stone),
    drawArch(-12.5, -51.5, 25, 12.5, colors.glow),
    drawRect(-12.5, -37.5, 25, 37.5, fill),
    fadeShape(
      0.4,
      drawLine(
        'M0 -51V0M0 -39L-8 -48M0 -39L8 -48M-9 -33h6v14h-6ZM3 -33h6v14h-6ZM-9 -14h6v10h-6ZM3 -14h6v10h-6Z',
        colors.ink,
        0.8,
      ),
    ),
  ];
}

export function drawAwning({ colors }: SceneContext, stripeCount: number, stripeColor: string): Shape {
  return times(stripeCount, (index) => {
    const x = (index - stripeCount / 2) * 18;
    const fill = index % 2 ? colors.stone : stripeColor;
    return [
      drawPath(`M${x} 0L${x * 0.9} -28h16.4L${x + 18.2} 0Z`, fill),
      drawPath(`M${x} 0v3a9 8 0 0 0 18 0V0Z`, mixColors(fill, colors.ink, 0.14)),
    ];
  });
}

/** Bulbs at night and flags by day, on a cord that hangs from `leftX` to `rightX`. */
export function drawGarland({ colors }: SceneContext, leftX: number, rightX: number, y: number): Shape {
  const width = rightX - leftX;
  const sag = width / 12;
  const itemCount = Math.round(width / 19);
  const items = times(itemCount, (index) => {
    const fraction = (index + 0.5) / itemCount;
    const bulb = [fadeShape(0.25, drawCircle(0, 3, 6, colors.glow)), drawCircle(0, 3, 2.5, colors.glow)];
    const flag = drawPath('M-5.5 0H5.5L0 12Z', [colors.accent, colors.stone, colors.water, colors.glow][index % 4]);
    return moveShape(
      leftX + width * fraction,
      y + 4 * sag * fraction * (1 - fraction),
      1,
      colors.isNight ? bulb : flag,
    );
  });
  return [drawLine(`M${leftX} ${y}q${width / 2} ${2 * sag} ${width} 0`, colors.ink, 0.7), items];
}

export function drawPavement({ colors, pickNumber }: SceneContext, topY: number): Shape {
  const cobbles = times(40, () =>
    drawRect(pickNumber(0, 400), pickNumber(topY + 5, 300), pickNumber(8, 18), 3, colors.ink, 1.5),
  );
  return [
    drawRect(0, topY, 400, 300 - topY, colors.sand),
    fadeShape(0.12, [drawRect(0, topY, 400, 4, colors.ink), cobbles]),
  ];
}

export function drawBrickPatches({ colors, pickNumber }: SceneContext, leftX: number, rightX: number): Shape {
  const patch = drawPath('M0 0h13v5h-13ZM15 0h13v5h-13ZM7 7h13v5h-13Z', colors.ink);
  return fadeShape(
    0.09,
    times(6, (index) => moveShape(pickNumber(leftX, rightX - 28), 15 + index * 40, 1, patch)),
  );
}

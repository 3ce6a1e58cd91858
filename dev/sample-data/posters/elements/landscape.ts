import { times } from 'lodash-es';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import { drawArch, drawCircle, drawLine, drawPath, drawRect, fadeShape, moveShape, type Shape } from '../shapes';

function drawCloud({ colors, pickNumber }: SceneContext, x: number): Shape {
  const cloud = drawPath(
    'M-38 0a7 7 0 0 1 8-8a11 11 0 0 1 14-7a16 16 0 0 1 30 1a10 10 0 0 1 14 7q9 0 10 7Z',
    mixColors(colors.horizon, '#FFFFFF', 0.6),
  );
  return fadeShape(0.75, moveShape(x, pickNumber(38, 105), pickNumber(0.6, 1.15), cloud));
}

function drawBirds({ colors, pickNumber }: SceneContext): Shape {
  const bird = drawLine('M-5 -1q3-2 5 2q2-4 5-2', colors.ink, 0.9);
  return moveShape(pickNumber(60, 130), pickNumber(50, 80), 1, [
    bird,
    moveShape(15, -8, 0.8, bird),
    moveShape(24, 4, 0.6, bird),
  ]);
}

export function drawSky(context: SceneContext): Shape {
  const { colors, sunX, pickNumber } = context;
  const sunRadius = colors.isNight ? 14 : pickNumber(20, 32);
  return [
    `<linearGradient id="sky" x2="0" y2="0.62"><stop stop-color="${colors.zenith}"/><stop offset="1" stop-color="${colors.horizon}"/></linearGradient>`,
    drawRect(0, 0, 400, 300, 'url(#sky)'),
    fadeShape(
      0.12,
      [1.6, 2.4].map((scale) => drawCircle(sunX, colors.sunY, sunRadius * scale, colors.sun)),
    ),
    drawCircle(sunX, colors.sunY, sunRadius, colors.sun),
    colors.isNight
      ? times(50, () => drawCircle(pickNumber(0, 400), pickNumber(0, 125), pickNumber(0.3, 1), colors.sun))
      : [times(3, (index) => drawCloud(context, 20 + index * 150 + pickNumber(0, 60))), drawBirds(context)],
  ];
}

/** Rolling ground that rises up to `height` above `baseY` and fills the scene below. */
export function drawHills({ pickNumber }: SceneContext, baseY: number, height: number, fill: string): Shape {
  const startX = pickNumber(-130, 0);
  const curves = times(5, (index) => {
    const x = startX + (index + 1) * 125;
    const y = baseY - height * (index % 2 ? pickNumber(0, 0.35) : pickNumber(0.6, 1));
    return `S${x - 55} ${y} ${x} ${y}`;
  });
  return drawPath(`M${startX} 300V${baseY}${curves.join('')}V300Z`, fill);
}

export function drawMountains({ colors, pickNumber }: SceneContext, baseY: number): Shape {
  const mountain = [
    drawPath('M-120 0L-52 -58L-40 -54L0 -100L34 -62L46 -66L120 0Z', mixColors(colors.haze, colors.water, 0.3)),
    drawPath('M0 -100L27 -70L14 -75L7 -62L-4 -74L-15 -65L-17 -73L-27 -69Z', colors.stone),
    fadeShape(0.2, drawPath('M0 -100L-7 -70L6 -48L-10 -24L0 0H-120L-52 -58L-40 -54Z', colors.ink)),
  ];
  return [
    moveShape(pickNumber(20, 70), baseY, pickNumber(0.8, 1), mountain),
    moveShape(pickNumber(310, 380), baseY, pickNumber(0.6, 0.8), mountain),
    moveShape(pickNumber(150, 200), baseY, pickNumber(1.15, 1.4), mountain),
  ];
}

export function drawWater({ colors, sunX, pickNumber }: SceneContext, topY: number): Shape {
  const reflection = times(9, (index) => {
    const width = pickNumber(22, 58) - index * 2;
    return drawRect(sunX - width / 2 + pickNumber(-7, 7), topY + 3 + index * 6, width, 1.8, colors.sun, 1);
  });
  const ripples = times(22, () =>
    drawRect(pickNumber(-10, 400), pickNumber(topY + 4, 300), pickNumber(10, 36), 1.1, colors.horizon, 1),
  );
  return [
    `<linearGradient id="water" x2="0" y2="0.6"><stop stop-color="${mixColors(colors.water, colors.horizon, 0.35)}"/><stop offset="1" stop-color="${colors.water}"/></linearGradient>`,
    drawRect(0, topY, 400, 300 - topY, 'url(#water)'),
    fadeShape(0.7, reflection),
    fadeShape(0.3, ripples),
  ];
}

export function drawSeascape(context: SceneContext, horizonY: number): Shape {
  const headland = drawPath(`M0 ${horizonY}v-26q40-14 80 6t${context.pickNumber(70, 130)} 20Z`, context.colors.haze);
  return [drawSky(context), headland, drawWater(context, horizonY)];
}

export function drawSkyline({ colors, pickNumber }: SceneContext, baseY: number): Shape {
  return times(16, (index) => {
    const x = index * 26 - 6;
    const topY = baseY - pickNumber(20, 58);
    const dome = [drawArch(x + 5, topY - 17, 16, 18, colors.haze), drawRect(x + 12.3, topY - 26, 1.4, 10, colors.haze)];
    const windows = times(4, (cell) =>
      drawRect(
        x + 7 + (cell % 2) * 9,
        topY + 7 + Math.floor(cell / 2) * 10,
        3.5,
        5,
        colors.isNight ? colors.glow : colors.horizon,
      ),
    );
    return [
      drawRect(x, topY, 26.5, 300 - topY, colors.haze),
      index % 5 === 2 ? dome : [],
      fadeShape(pickNumber(0.2, 0.7), windows),
    ];
  });
}

export function drawRock({ colors }: SceneContext): Shape {
  const rockColor = mixColors(colors.haze, colors.ink, 0.62);
  return [
    drawPath('M-30 0L-22 -16L-6 -25L14 -20L30 0Z', rockColor),
    drawPath('M-6 -25L14 -20L30 0H10L4 -14Z', mixColors(rockColor, colors.sand, 0.35)),
  ];
}

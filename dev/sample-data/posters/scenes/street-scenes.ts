import { times } from 'lodash-es';
import { drawSky } from '../elements/landscape';
import {
  drawBicycle,
  drawDoor,
  drawGarland,
  drawPavement,
  drawPerson,
  drawStreetLamp,
  drawWindow,
} from '../elements/objects';
import { drawPottedPlant, drawVine } from '../elements/plants';
import { mixColors } from '../palettes';
import type { SceneContext } from '../scene-context';
import { drawCircle, drawLine, drawPath, drawRect, fadeShape, mirrorShape, moveShape, type Shape } from '../shapes';

/** A house 80 units wide that stands on the origin. */
function drawHouse(context: SceneContext, wall: string, upperFloorCount: number): Shape {
  const { colors, pickNumber, pickItem } = context;
  const height = 66 + upperFloorCount * 42 + pickNumber(0, 12);
  const roofs = [
    drawPath('M-43 1L-32 -16H32L43 1Z', mixColors(colors.accent, colors.ink, 0.3)),
    [drawPath('M-40 1V-8H-24Q0 -36 24 -8H40V1Z', wall), drawCircle(0, -10, 4, colors.stone)],
    drawLine('M-38 -11H38M-36 0v-11M-24 0v-11M-12 0v-11M0 0v-11M12 0v-11M24 0v-11M36 0v-11', colors.stone, 2.5),
  ];
  const doorX = pickItem([-18, 18]);
  return [
    drawRect(-40, -height, 80, height, wall),
    fadeShape(0.14, [drawRect(-40, -height, 80, 8, colors.ink), drawRect(-40, -11, 80, 11, colors.ink)]),
    moveShape(0, -height, 1, [pickItem(roofs), drawRect(-41, 0, 82, 3.5, colors.stone)]),
    times(upperFloorCount, (floor) => [-18, 18].map((x) => moveShape(x, -66 - floor * 42, 0.95, drawWindow(context)))),
    moveShape(doorX, 0, 0.92, drawDoor(context, pickItem([colors.accent, colors.leaf, colors.water]))),
    moveShape(-doorX, -18, 0.95, drawWindow(context)),
  ];
}

/** Returns the wall colors of the palette, starting at a random one, so that neighboring houses differ. */
function pickWallColors({ colors, pickNumber }: SceneContext): string[] {
  const startIndex = Math.floor(pickNumber(0, colors.walls.length));
  return [...colors.walls.slice(startIndex), ...colors.walls.slice(0, startIndex)];
}

export function drawHouses(context: SceneContext): Shape {
  const { pickNumber, pickItem } = context;
  return [
    drawSky(context),
    pickWallColors(context).map((wall, index) =>
      moveShape(16 + index * 92, 248, 1.15, drawHouse(context, wall, pickItem([0, 1, 1]))),
    ),
    drawPavement(context, 248),
    moveShape(154, 260, 1.3, drawStreetLamp(context)),
    moveShape(pickNumber(220, 300), 268, 1.1, drawBicycle(context)),
    [62, 338].map((x) => moveShape(x, 254, 0.9, drawPottedPlant(context))),
  ];
}

export function drawAlley(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const walls = pickWallColors(context);
  const glass = colors.isNight ? colors.glow : mixColors(colors.water, colors.ink, 0.6);
  const drawSide = (nearWall: string, farWall: string): Shape => [
    drawPath('M100 52L162 112V222L100 254Z', mixColors(farWall, colors.ink, 0.2)),
    drawPath('M0 0H80L104 26V252L0 304Z', nearWall),
    drawLine('M80 0L104 26M105 57L162 112', colors.ink, 4),
    drawPath(
      'M28 42L66 68V118L28 102ZM116 96L128 106V136L116 130ZM140 116L150 124V148L140 143ZM140 172H150V200L140 203Z',
      glass,
    ),
    drawLine('M28 42L66 68V118L28 102ZM48 56V110', colors.stone, 2.5),
    drawPath('M26 291V176Q48 140 68 178V270ZM114 247V180Q122 164 130 181V238Z', mixColors(nearWall, colors.ink, 0.65)),
    moveShape(92, 268, 1.2, drawPottedPlant(context)),
  ];
  return [
    drawSky(context),
    drawPavement(context, 220),
    moveShape(200, 221, 0.96, drawHouse(context, mixColors(walls[4], colors.stone, 0.5), 0)),
    drawSide(walls[0], walls[1]),
    mirrorShape(200, drawSide(walls[2], walls[3])),
    drawGarland(context, 104, 296, 58),
    drawGarland(context, 140, 260, 102),
    moveShape(50, 126, 0.9, drawVine(context)),
    moveShape(pickNumber(184, 216), 258, 1.5, drawPerson(context)),
  ];
}

export function drawStairs(context: SceneContext): Shape {
  const { colors, pickNumber } = context;
  const walls = pickWallColors(context);
  const steps = times(16, (index) => {
    const y = 132 + index * 7 + index ** 2 * 0.24;
    return [
      drawRect(0, y, 400, 30, colors.stone),
      drawRect(0, y + 2 + index * 0.2, 400, 30, mixColors(colors.sand, walls[index % walls.length], 0.55)),
    ];
  });
  const houses = [
    [56, 162, 0.7],
    [102, 222, 1.05],
    [172, 304, 1.55],
  ].map(([offsetX, y, scale], index) => [
    moveShape(200 - offsetX, y, scale, drawHouse(context, walls[index], 1)),
    moveShape(200 + offsetX, y, scale, drawHouse(context, walls[index + 2], 1)),
    [-1, 1].map((side) =>
      moveShape(200 + side * (offsetX - 42 * scale), y + 3, scale * 0.85, drawPottedPlant(context)),
    ),
  ]);
  return [drawSky(context), steps, houses, moveShape(pickNumber(190, 210), 190, 1.3, drawPerson(context))];
}

import type { Polygon, Position } from 'geojson';
import { minBy, pull } from 'lodash-es';

/** Vertices of the Natural Earth coast on either side of the street data, where the detailed shoreline joins it. */
const WEST_JOIN = [-56.342, -34.884];
const EAST_JOIN = [-55.954, -34.84];
/** Both coasts lie between these latitudes. */
const INLAND_LATITUDE = -34.82;
const OFFSHORE_LATITUDE = -34.96;

function getPlanarDistance(from: Position, to: Position): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Joins directed `segments` into one line from `start` to `end`, always continuing with the nearest segment. */
export function joinSegments(segments: Position[][], start: Position, end: Position): Position[] {
  const lastSegment = [end];
  const remainingSegments = [...segments, lastSegment];
  const line = [start];
  while (remainingSegments.includes(lastSegment)) {
    const lineEnd = line[line.length - 1];
    const nextSegment = minBy(remainingSegments, ([first]) => getPlanarDistance(lineEnd, first)) ?? lastSegment;
    line.push(...nextSegment);
    pull(remainingSegments, nextSegment);
  }
  return line;
}

/** Returns the areas on both sides of Montevideo's shoreline. They cover the coarser Natural Earth coast. */
export function createShorePolygons(shoreSegments: Position[][]): { land: Polygon; sea: Polygon } {
  const shoreline = joinSegments(shoreSegments, WEST_JOIN, EAST_JOIN);
  const closeAtLatitude = (lat: number): Polygon => ({
    type: 'Polygon',
    coordinates: [[...shoreline, [EAST_JOIN[0], lat], [WEST_JOIN[0], lat], WEST_JOIN]],
  });
  return { land: closeAtLatitude(INLAND_LATITUDE), sea: closeAtLatitude(OFFSHORE_LATITUDE) };
}

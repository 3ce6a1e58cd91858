import { minBy, range, sortBy, sumBy } from 'lodash-es';
import { getDistanceMeters, type LatLng } from './geo/point';

/** Meters between nodes. Nodes 0 to n - 1 are the stops, node n is the start and node n + 1 is the end. */
type DistanceMatrix = number[][];

/** Node indexes, from the start node to the end node. */
type Path = number[];

/** 2-opt is the expensive step, so it runs only on this many of the shortest nearest-neighbor paths. */
const OPTIMIZED_PATH_COUNT = 6;

/** A null node is at distance 0 from every other, which leaves that end of the path free. */
function buildDistanceMatrix(nodes: (LatLng | null)[]): DistanceMatrix {
  return nodes.map((from) => nodes.map((to) => (from && to ? getDistanceMeters(from, to) : 0)));
}

function getPathLength(path: Path, distances: DistanceMatrix): number {
  return sumBy(range(1, path.length), (index) => distances[path[index - 1]][path[index]]);
}

function buildNearestNeighborPath(firstStop: number, stopCount: number, distances: DistanceMatrix): Path {
  const visited = [firstStop];
  const unvisited = range(stopCount).filter((stop) => stop !== firstStop);
  while (unvisited.length > 0) {
    const distanceTo = distances[visited[visited.length - 1]];
    const nearest = unvisited.reduce((best, stop) => (distanceTo[stop] < distanceTo[best] ? stop : best));
    visited.push(nearest);
    unvisited.splice(unvisited.indexOf(nearest), 1);
  }
  return [stopCount, ...visited, stopCount + 1];
}

/** 2-opt: reverses segments of the path until no reversal shortens it. */
function optimizePath(initialPath: Path, distances: DistanceMatrix): Path {
  const path = [...initialPath];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 1; first < path.length - 2; first++) {
      for (let last = first + 1; last < path.length - 1; last++) {
        const fromPrevious = distances[path[first - 1]];
        const fromNext = distances[path[last + 1]];
        if (fromPrevious[path[last]] + fromNext[path[first]] < fromPrevious[path[first]] + fromNext[path[last]]) {
          const segment = path.slice(first, last + 1);
          path.splice(first, segment.length, ...segment.reverse());
          hasImproved = true;
        }
      }
    }
  }
  return path;
}

/**
 * Orders `stops` as a short open path by straight-line distance. With a null `start`, any stop may be first.
 * The result is deterministic and near-optimal, not guaranteed optimal.
 */
export function planWalk<Stop extends LatLng>(start: LatLng | null, stops: Stop[]): Stop[] {
  const distances = buildDistanceMatrix([...stops, start, null]);
  const measurePath = (path: Path): number => getPathLength(path, distances);
  const initialPaths = stops.map((_, firstStop) => buildNearestNeighborPath(firstStop, stops.length, distances));
  const optimizedPaths = sortBy(initialPaths, measurePath)
    .slice(0, OPTIMIZED_PATH_COUNT)
    .map((path) => optimizePath(path, distances));
  const shortestPath = minBy(optimizedPaths, measurePath) ?? [];
  return shortestPath.slice(1, -1).map((stopIndex) => stops[stopIndex]);
}

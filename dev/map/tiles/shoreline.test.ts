import { joinSegments } from './shoreline';

function createLine(...longitudes: number[]) {
  return longitudes.map((lng) => [lng, 0]);
}

test('joinSegments orders segments from start to end', () => {
  const line = joinSegments([createLine(3, 4), createLine(1, 2)], [0, 0], [5, 0]);
  expect(line).toEqual(createLine(0, 1, 2, 3, 4, 5));
});

test('joinSegments omits a segment that is farther than the end', () => {
  const line = joinSegments([createLine(1, 2), createLine(20, 21)], [0, 0], [3, 0]);
  expect(line).toEqual(createLine(0, 1, 2, 3));
});

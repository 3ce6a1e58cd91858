import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { boundsArbitrary, createDegreesArbitrary } from '../../test/support/geo-arbitraries';
import { pinArbitrary, pinIdArbitrary, pinsArbitrary } from '../../test/support/pin-arbitraries';
import { getEnclosingBounds } from '../geo/bounds';
import { getCameraBounds } from '../geo/camera';
import { getQuadkey } from '../geo/tiles';
import { type Bucket, FACETS } from './bucket';
import {
  buildAllCells,
  type Cell,
  LEAF_BUCKET_LEVEL,
  listAncestorCellIds,
  listViewCellIds,
  replaceLeafBucket,
} from './cells';
import type { Pin } from './pin';

fc.configureGlobal({ seed: 1 });

const cameraArbitrary = fc.record({
  lat: fc.oneof(createDegreesArbitrary(-90, 90), fc.constantFrom(-90, -85, 85, 90)),
  lng: fc.oneof(createDegreesArbitrary(-180, 180), fc.constantFrom(-180, 180)),
  zoom: fc.nat(220).map((tenths) => tenths / 10),
});
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});

function countPlaces(bucket: Bucket) {
  if (bucket.kind === 'pins') return bucket.pins.length;
  return sumBy(bucket.counts, ({ facetIndex, count }) => (FACETS[facetIndex].mood === null ? count : 0));
}

/** Updates `cells` in place for the leaf bucket at the position of `changedPin`. */
function refreshLeafBucket(cells: Map<string, Cell>, allPins: Pin[], changedPin: Pin) {
  const quadkey = getQuadkey(changedPin, LEAF_BUCKET_LEVEL);
  const bucketPins = allPins.filter((pin) => getQuadkey(pin, LEAF_BUCKET_LEVEL) === quadkey);
  const cellIds = listAncestorCellIds(quadkey);
  const ancestorCells = cellIds.map((cellId) => cells.get(cellId) ?? {});
  for (const [index, cell] of replaceLeafBucket(quadkey, bucketPins, ancestorCells).entries()) {
    if (Object.keys(cell).length > 0) cells.set(cellIds[index], cell);
    else cells.delete(cellIds[index]);
  }
}

describe('listViewCellIds', () => {
  it('lists at most 12 cells for any camera, the antimeridian and the poles included', () => {
    fc.assert(
      fc.property(cameraArbitrary, sizeArbitrary, (camera, size) => {
        expect(listViewCellIds(getCameraBounds(camera, size)).length).toBeLessThanOrEqual(12);
      }),
      { numRuns: 1000 },
    );
  });

  it('lists at most 12 cells for any bounds', () => {
    fc.assert(
      fc.property(boundsArbitrary, (bounds) => {
        expect(listViewCellIds(bounds).length).toBeLessThanOrEqual(12);
      }),
    );
  });

  it('includes the cell at the center of any camera', () => {
    fc.assert(
      fc.property(cameraArbitrary, sizeArbitrary, (camera, size) => {
        const cellIds = listViewCellIds(getCameraBounds(camera, size));
        expect(cellIds).toContain(getQuadkey(camera, cellIds[0].length));
      }),
    );
  });
});

describe('buildAllCells', () => {
  it('counts each place once in a view around all places', () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const cells = buildAllCells(pins);
        const buckets = listViewCellIds(getEnclosingBounds(pins)).flatMap((id) => Object.values(cells.get(id) ?? {}));
        expect(sumBy(buckets, countPlaces)).toBe(pins.length);
      }),
    );
  });
});

describe('replaceLeafBucket', () => {
  it('equals buildAllCells after any sequence of additions, moves and removals', () => {
    const changeArbitrary = fc.tuple(pinIdArbitrary, fc.option(pinArbitrary, { freq: 3 }));
    fc.assert(
      fc.property(fc.array(changeArbitrary, { maxLength: 50, size: 'max' }), (changes) => {
        const pinsById = new Map<string, Pin>();
        const cells = new Map<string, Cell>();
        for (const [id, nextPin] of changes) {
          const previousPin = pinsById.get(id);
          if (nextPin) pinsById.set(id, { ...nextPin, id });
          else pinsById.delete(id);
          if (previousPin) refreshLeafBucket(cells, [...pinsById.values()], previousPin);
          if (nextPin) refreshLeafBucket(cells, [...pinsById.values()], nextPin);
        }
        expect(Object.fromEntries(cells)).toEqual(Object.fromEntries(buildAllCells([...pinsById.values()])));
      }),
      { numRuns: 40 },
    );
  });
});

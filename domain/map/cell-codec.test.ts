import fc from 'fast-check';
import { pinsArbitrary } from '../../test/support/pin-arbitraries';
import { decodeCell, encodeCell } from './cell-codec';
import { buildAllCells } from './cells';

fc.configureGlobal({ seed: 1 });

const cellArbitrary = pinsArbitrary.chain((pins) => fc.constantFrom(...buildAllCells(pins).values()));

describe('encodeCell', () => {
  it('does not depend on the order of the buckets', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => {
        expect(encodeCell(Object.fromEntries(Object.entries(cell).reverse()))).toBe(encodeCell(cell));
      }),
    );
  });
});

describe('decodeCell', () => {
  it('inverts encodeCell', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => {
        expect(decodeCell(encodeCell(cell))).toEqual(cell);
      }),
    );
  });

  it.each(['', '{}', '[{"key":"012"}]', '[{"key":"012","pins":[["id"]]}]'])('throws for %j', (content) => {
    expect(() => decodeCell(content)).toThrow();
  });
});

import fc from 'fast-check';
import { range } from 'lodash-es';
import {
  countIntegers,
  countStrings,
  encodeIntegers,
  encodeStrings,
  findFirstIndex,
  readInteger,
  readString,
} from './columns';

fc.configureGlobal({ seed: 1 });

describe('encodeIntegers', () => {
  it('round-trips any non-negative integers', () => {
    fc.assert(
      fc.property(fc.array(fc.nat()), (values) => {
        const column = encodeIntegers(values);
        expect(range(countIntegers(column)).map((index) => readInteger(column, index))).toEqual(values);
      }),
    );
  });

  it.each([91, 92, 8463, 8464])('round-trips %d, at the limit of a width', (value) => {
    expect(readInteger(encodeIntegers([value]), 0)).toBe(value);
  });

  it.each([-1, 0.5, NaN])('rejects %d', (value) => {
    expect(() => encodeIntegers([value])).toThrow(RangeError);
  });
});

describe('encodeStrings', () => {
  it('round-trips any strings', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' })), (values) => {
        const column = encodeStrings(values);
        expect(range(countStrings(column)).map((index) => readString(column, index))).toEqual(values);
      }),
    );
  });
});

describe('findFirstIndex', () => {
  it('returns the first index that satisfies the predicate, or count', () => {
    fc.assert(
      fc.property(fc.nat(50), fc.nat(60), (count, threshold) => {
        expect(findFirstIndex(count, (index) => index >= threshold)).toBe(Math.min(count, threshold));
      }),
    );
  });
});

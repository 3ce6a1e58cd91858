/**
 * Lists packed into strings and read in place. Loading a string costs nothing per element, whereas loading an array
 * allocates every element.
 */

/** Non-negative integers of `width` digits each, most significant digit first. */
export interface IntegerColumn {
  width: number;
  digits: string;
}

/** Concatenated strings. String `index` spans from `offsets[index]` to `offsets[index + 1]`. */
export interface StringColumn {
  text: string;
  offsets: IntegerColumn;
}

/** Digits are the ASCII characters from "#" to "~", which Hermes stores in one byte each. */
const ZERO_CHAR_CODE = 35;
const RADIX = 92;

function encodeInteger(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0) throw new RangeError(`value must be a non-negative integer: ${value}`);
  let digits = '';
  for (let exponent = width - 1; exponent >= 0; exponent--) {
    digits += String.fromCharCode(ZERO_CHAR_CODE + (Math.floor(value / RADIX ** exponent) % RADIX));
  }
  return digits;
}

export function encodeIntegers(values: number[]): IntegerColumn {
  const maxValue = values.reduce((max, value) => Math.max(max, value), 0);
  let width = 1;
  while (RADIX ** width <= maxValue) width++;
  return { width, digits: values.map((value) => encodeInteger(value, width)).join('') };
}

/** Encodes the start offset of each of the concatenated `items`, followed by their total length. */
export function encodeOffsets(items: { length: number }[]): IntegerColumn {
  const offsets = [0];
  for (const item of items) offsets.push(offsets[offsets.length - 1] + item.length);
  return encodeIntegers(offsets);
}

export function encodeStrings(values: string[]): StringColumn {
  return { text: values.join(''), offsets: encodeOffsets(values) };
}

export function countIntegers({ width, digits }: IntegerColumn): number {
  return digits.length / width;
}

export function countStrings({ offsets }: StringColumn): number {
  return countIntegers(offsets) - 1;
}

export function readInteger({ width, digits }: IntegerColumn, index: number): number {
  const end = (index + 1) * width;
  let value = 0;
  for (let offset = end - width; offset < end; offset++) {
    value = value * RADIX + digits.charCodeAt(offset) - ZERO_CHAR_CODE;
  }
  return value;
}

export function readString({ text, offsets }: StringColumn, index: number): string {
  return text.slice(readInteger(offsets, index), readInteger(offsets, index + 1));
}

/** Binary search: returns the first index below `count` that satisfies the monotonic `predicate`, or `count`. */
export function findFirstIndex(count: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

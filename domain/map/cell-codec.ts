import { z } from 'zod';
import { categorySchema, moodSchema } from '../schemas/place';
import type { Bucket } from './bucket';
import type { Cell } from './cells';
import type { Pin } from './pin';

/**
 * `mapCells/{quadkey}`. `content` is JSON made of tuples: Firestore's wire format wraps every value in an object,
 * so the same data as nested maps would exceed the byte budget of a view.
 */
export const cellDocumentSchema = z.object({ content: z.string() });

const text = z.string();
const number = z.number();
const pinTupleSchema = z.tuple([text, text, text, number, number, categorySchema, z.array(moodSchema), text]);
const fourNumbersSchema = z.tuple([number, number, number, number]);
const encodedBucketSchema = z.union([
  z.object({ key: text, pins: z.array(pinTupleSchema) }),
  z.object({ key: text, bounds: fourNumbersSchema, counts: z.array(fourNumbersSchema) }),
]);
const encodedCellSchema = z.array(encodedBucketSchema);

type PinTuple = z.output<typeof pinTupleSchema>;
type EncodedBucket = z.output<typeof encodedBucketSchema>;

function encodePin({ id, ownerId, title, lat, lng, category, tags, thumbnailUrl }: Pin): PinTuple {
  return [id, ownerId, title, lat, lng, category, tags, thumbnailUrl];
}

function decodePin([id, ownerId, title, lat, lng, category, tags, thumbnailUrl]: PinTuple): Pin {
  return { id, ownerId, title, lat, lng, category, tags, thumbnailUrl };
}

function encodeBucket(key: string, bucket: Bucket): EncodedBucket {
  if (bucket.kind === 'pins') return { key, pins: bucket.pins.map(encodePin) };
  const { west, south, east, north } = bucket.bounds;
  return {
    key,
    bounds: [west, south, east, north],
    counts: bucket.counts.map(({ facetIndex, count, offsetX, offsetY }) => [facetIndex, count, offsetX, offsetY]),
  };
}

function decodeBucket(encoded: EncodedBucket): Bucket {
  if ('pins' in encoded) return { kind: 'pins', pins: encoded.pins.map(decodePin) };
  const [west, south, east, north] = encoded.bounds;
  return {
    kind: 'counts',
    bounds: { west, south, east, north },
    counts: encoded.counts.map(([facetIndex, count, offsetX, offsetY]) => ({ facetIndex, count, offsetX, offsetY })),
  };
}

/** Equal cells encode to equal strings. */
export function encodeCell(cell: Cell): string {
  const keys = Object.keys(cell).sort();
  return JSON.stringify(keys.map((key) => encodeBucket(key, cell[key])));
}

/** Throws when `content` is not an encoded cell. */
export function decodeCell(content: string): Cell {
  const buckets = encodedCellSchema.parse(JSON.parse(content));
  return Object.fromEntries(buckets.map((bucket) => [bucket.key, decodeBucket(bucket)]));
}

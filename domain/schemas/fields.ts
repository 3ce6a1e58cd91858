import { z } from 'zod';
import { type LengthRange, MAX_LATITUDE, MAX_RAW_TEXT_LENGTH, TEXT_LIMITS } from '../limits';
import { countCodePoints, normalizeLine, normalizeParagraphs } from '../text/normalize';

type TextSchema = z.ZodType<string, string>;

function createTextSchema({ min, max }: LengthRange, normalizeText: (text: string) => string): TextSchema {
  const tooShortMessage = min === 1 ? 'This can’t be empty.' : `Use at least ${min} characters.`;
  const tooLongMessage = `Use at most ${max} characters.`;
  return z
    .string()
    .refine((text) => text.length <= MAX_RAW_TEXT_LENGTH, { error: tooLongMessage, abort: true })
    .transform(normalizeText)
    .refine((text) => countCodePoints(text) >= min, tooShortMessage)
    .refine((text) => countCodePoints(text) <= max, tooLongMessage);
}

export function createLineSchema(range: LengthRange): TextSchema {
  return createTextSchema(range, normalizeLine);
}

export function createParagraphsSchema(range: LengthRange): TextSchema {
  return createTextSchema(range, normalizeParagraphs);
}

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Epoch milliseconds, read from a Firestore timestamp or from a number stored on the device. */
export const timestampSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

/** A user id or a place id. It has no underscore, so `joinIds` can combine it with others. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const mediaUrlSchema = z.string().min(TEXT_LIMITS.mediaUrl.min).max(TEXT_LIMITS.mediaUrl.max);

const POLAR_MESSAGE = 'That is too close to the pole for the map to show.';

export const latLngSchema = z.object({
  lat: z.number().min(-MAX_LATITUDE, POLAR_MESSAGE).max(MAX_LATITUDE, POLAR_MESSAGE),
  lng: z.number().min(-180).max(180),
});

export const boundsSchema = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

export const cameraSchema = z.object({ lat: z.number(), lng: z.number(), zoom: z.number() });

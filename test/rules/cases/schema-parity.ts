import { type LengthRange, MAX_LATITUDE, MAX_TAGS, TEXT_LIMITS } from '@domain/limits';
import { idSchema, mediaUrlSchema } from '@domain/schemas/fields';
import { REPORT_REASONS, reportContentSchema } from '@domain/schemas/moderation';
import { CATEGORIES, imageSchema, placeContentSchema, UNKNOWN_COUNTRY } from '@domain/schemas/place';
import { collectionNameSchema, collectionSchema, savedPlaceSchema } from '@domain/schemas/saved';
import { handleSchema, profileContentSchema } from '@domain/schemas/user';
import { verdictSchema, visitContentSchema } from '@domain/schemas/visit';
import { countCodePoints } from '@domain/text/normalize';
import { omit, range } from 'lodash-es';
import { inspect } from 'node:util';
import type { z } from 'zod';
import { buildCaseTable } from '../support/case-table';
import { IMAGE } from '../support/fixtures';
import { type CaseTable, expectAllowed, expectDenied, type RuleCase } from '../support/rule-case';
import * as writes from '../support/writes';

interface ParityRow {
  write: writes.Write;
  schemas: Record<string, z.ZodType>;
  /** Edge values by field name. */
  inputs: Record<string, unknown[]>;
}

function repeatToEdgeLengths(character: string, { min, max }: LengthRange): string[] {
  return [min - 1, min, max, max + 1].filter((length) => length >= 0).map((length) => character.repeat(length));
}

function listEdgeTexts(limits: LengthRange): string[] {
  const texts = [
    ...repeatToEdgeLengths('a', limits),
    ...repeatToEdgeLengths('😀', limits),
    '京'.repeat(limits.max),
    'e\u0301'.repeat(limits.max),
    ` ${'a'.repeat(limits.max)} `,
    'a\nb'.padEnd(limits.max, 'c'),
    'a\nb'.padEnd(limits.max + 1, 'c'),
    'a\r\nb'.padEnd(limits.max + 1, 'c'),
  ];
  return [...new Set(texts)];
}

function listEdgeCoordinates(max: number): number[] {
  return [-max - 1e-9, -max, 0, 0.5, max, max + 1e-9, NaN, Infinity];
}

function createTags(tagCount: number): string[] {
  return range(tagCount).map((index) => `tag${index}`);
}

const OVER_LONG_TAG = 'a'.repeat(TEXT_LIMITS.tag.max + 1);
const EDGE_URLS = listEdgeTexts(TEXT_LIMITS.mediaUrl);
const EDGE_INTEGERS = [-(2 ** 53), Number.MIN_SAFE_INTEGER, -1, 0, 1, 1.5, Number.MAX_SAFE_INTEGER, 2 ** 53, NaN];

const ROWS: ParityRow[] = [
  {
    write: writes.NEW_USER,
    schemas: { handle: handleSchema },
    inputs: { handle: [...listEdgeTexts(TEXT_LIMITS.handle), '@Ana_K ', 'ana_09', 'ana-k', 'ana k', 'łódź'] },
  },
  {
    write: writes.PROFILE_EDIT,
    schemas: { ...profileContentSchema.shape, avatarUrl: mediaUrlSchema.nullable() },
    inputs: {
      displayName: listEdgeTexts(TEXT_LIMITS.displayName),
      bio: listEdgeTexts(TEXT_LIMITS.bio),
      avatarUrl: [null, ...repeatToEdgeLengths('a', TEXT_LIMITS.mediaUrl)],
    },
  },
  {
    write: writes.NEW_PLACE,
    schemas: { ...placeContentSchema.shape, cover: imageSchema },
    inputs: {
      title: listEdgeTexts(TEXT_LIMITS.title),
      story: listEdgeTexts(TEXT_LIMITS.story),
      city: listEdgeTexts(TEXT_LIMITS.city),
      area: listEdgeTexts(TEXT_LIMITS.area),
      category: [...CATEGORIES, 'museum'],
      country: ['UY', UNKNOWN_COUNTRY, 'uy', 'U', 'URY', 'UY\n'],
      lat: listEdgeCoordinates(MAX_LATITUDE),
      lng: listEdgeCoordinates(180),
      isNearCity: [true, false],
      tags: [
        ...[0, MAX_TAGS, MAX_TAGS + 1].map(createTags),
        ...listEdgeTexts(TEXT_LIMITS.tag).map((tag) => [tag]),
        ...range(1, MAX_TAGS).map((tagCount) => [...createTags(tagCount), OVER_LONG_TAG]),
      ],
      cover: [{ ...IMAGE, url: '' }, { ...IMAGE, width: 0 }, ...Object.keys(IMAGE).map((key) => omit(IMAGE, key))],
    },
  },
  {
    write: writes.PHOTO,
    schemas: imageSchema.shape,
    inputs: { url: EDGE_URLS, thumbnailUrl: EDGE_URLS, width: EDGE_INTEGERS, height: EDGE_INTEGERS },
  },
  {
    write: writes.NEW_QUOTA,
    schemas: { lastPlaceId: idSchema },
    inputs: { lastPlaceId: [...repeatToEdgeLengths('a', { min: 1, max: 64 }), 'Az-09', 'a_b', 'a/b', 'ł'] },
  },
  {
    write: writes.COLLECTION,
    schemas: { ...collectionSchema.shape, name: collectionNameSchema },
    inputs: { name: listEdgeTexts(TEXT_LIMITS.collectionName), order: EDGE_INTEGERS },
  },
  { write: writes.NEW_SAVE, schemas: savedPlaceSchema.shape, inputs: { order: EDGE_INTEGERS } },
  {
    write: writes.VISIT,
    schemas: visitContentSchema.shape,
    inputs: { note: listEdgeTexts(TEXT_LIMITS.visitNote), verdict: [null, ...verdictSchema.options, 'moved'] },
  },
  {
    write: writes.REPORT,
    schemas: reportContentSchema.shape,
    inputs: { note: listEdgeTexts(TEXT_LIMITS.reportNote), reason: [...REPORT_REASONS, 'boring'] },
  },
];

function formatInput(input: unknown): string {
  const preview = inspect(input, { maxStringLength: 8, breakLength: Infinity });
  return typeof input === 'string' ? `${preview} (${countCodePoints(input)} code points)` : preview;
}

/** The rules must allow what the schema outputs, and deny what the schema rejects. */
function listParityCases({ write, schemas, inputs }: ParityRow): RuleCase[] {
  return Object.entries(inputs).flatMap(([key, values]) =>
    values.map((input) => {
      const description = `${write.label} with ${key} ${formatInput(input)}`;
      const result = schemas[key].safeParse(input);
      return result.success
        ? expectAllowed(description, writes.varyWrite(write, { data: { [key]: result.data } }))
        : expectDenied(description, writes.varyWrite(write, { data: { [key]: input } }));
    }),
  );
}

export const PARITY_CASES: CaseTable = buildCaseTable(ROWS, listParityCases);

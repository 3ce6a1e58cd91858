import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { createParagraphsSchema, timestampSchema } from './fields';
import { userSummarySchema } from './user';

export const verdictSchema = z.enum(['still_there', 'gone']);
export type Verdict = z.output<typeof verdictSchema>;

export const visitContentSchema = z.object({
  /** Null keeps the visit, and its note, private. */
  verdict: verdictSchema.nullable(),
  note: createParagraphsSchema(TEXT_LIMITS.visitNote),
});
export type VisitContent = z.output<typeof visitContentSchema>;

/** `visits/{ownerId}_{placeId}`. `visitedAt` is the server time of the latest write. */
export const visitSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  placeId: z.string(),
  verdict: verdictSchema.nullable(),
  note: z.string(),
  visitedAt: timestampSchema,
});
export type Visit = z.output<typeof visitSchema>;

/** The verdict of a place's latest note. `month` is "YYYY-MM" in UTC. */
export const visitSummarySchema = z.object({ verdict: verdictSchema, month: z.string() });
export type VisitSummary = z.output<typeof visitSummarySchema>;

/** `places/{placeId}/notes/{authorId}`: the server's public copy of a shared visit. It holds no exact time. */
export const noteSchema = visitSummarySchema.extend({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  note: z.string(),
  /** Increases with each note written on the place. */
  sequence: z.int(),
});
export type Note = z.output<typeof noteSchema>;

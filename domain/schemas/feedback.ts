import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { createParagraphsSchema, mediaUrlSchema, timestampSchema } from './fields';

const feedbackTextSchema = createParagraphsSchema(TEXT_LIMITS.feedback);

export const feedbackRequestSchema = z.object({
  /** Chosen by the client, so that a repeated request stores one record. */
  id: z.uuid(),
  text: feedbackTextSchema,
  screenshotUrl: mediaUrlSchema.nullable(),
  appVersion: z.string().min(1).max(40),
});
export type FeedbackRequest = z.output<typeof feedbackRequestSchema>;

/** `feedback/{id}`. */
export const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  text: z.string(),
  screenshotUrl: z.string().nullable(),
  appVersion: z.string(),
  createdAt: timestampSchema,
});
export type Feedback = z.output<typeof feedbackSchema>;

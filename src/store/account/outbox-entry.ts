import { type Failure, failureCodeSchema } from '@/services/failure';
import { operationSchema } from '@/services/outbox/operation';
import { z } from 'zod';

export const outboxEntrySchema = z.object({
  /** Identifies the entry and gives the order in which entries were made. */
  sequence: z.int(),
  operation: operationSchema,
  /** The name of the place, person or collection, for messages. */
  subject: z.string(),
  /** Why the latest attempt failed. */
  failureCode: failureCodeSchema.nullable(),
  failureCount: z.int(),
  /** Epoch milliseconds of the next attempt. */
  retryAt: z.number(),
});
export type OutboxEntry = z.output<typeof outboxEntrySchema>;

/** "sent" and "refused" are emitted before the entry is removed, so a listener can persist the outcome first. */
export type OutboxEvent =
  { type: 'sent'; entry: OutboxEntry } | { type: 'refused' | 'postponed'; entry: OutboxEntry; failure: Failure };

import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { createParagraphsSchema, idSchema, timestampSchema } from './fields';

export const REPORT_REASONS = ['wrong_location', 'private_property', 'unsafe', 'spam', 'offensive', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS, 'Choose a reason.');
export type ReportReason = z.output<typeof reportReasonSchema>;

const targetFields = { targetType: z.enum(['place', 'user', 'note']), targetId: z.string().max(129) };

/** The `targetId` of a note is the id of its visit: `{authorId}_{placeId}`. */
export const targetSchema = z.object(targetFields).refine(({ targetType, targetId }) => {
  const parts = targetId.split('_');
  return parts.length === (targetType === 'note' ? 2 : 1) && parts.every((part) => idSchema.safeParse(part).success);
}, 'targetId does not match targetType.');
export type Target = z.output<typeof targetSchema>;

/**
 * The reporter's part of `reports/{reporterId}_{targetType}_{targetId}`. The document also has the target,
 * `reporterId`, `createdAt` and `status`, which is created as "open" and changed only by the server.
 */
export const reportContentSchema = z.object({
  reason: reportReasonSchema,
  note: createParagraphsSchema(TEXT_LIMITS.reportNote),
});
export type ReportContent = z.output<typeof reportContentSchema>;

/** The server's description of a target: who wrote it and what it says. */
const subjectFields = { ...targetFields, ownerId: z.string(), ownerHandle: z.string(), title: z.string() };

/** `moderationCases/{targetType}_{targetId}`. It exists while the target has open reports or unreviewed suspect text. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  ...subjectFields,
  text: z.string(),
  imageUrl: z.string().nullable(),
  reportCount: z.int(),
  /** The most recent open reports. */
  reports: z.array(z.object({ reason: reportReasonSchema, note: z.string() })),
  isAutoHidden: z.boolean(),
  isFlaggedByFilter: z.boolean(),
  updatedAt: timestampSchema,
});
export type ModerationCase = z.output<typeof moderationCaseSchema>;

/** "ban" and "unban" apply to the owner of the target. "restore" reverts "hide". */
export const moderationActionSchema = z.enum(['hide', 'dismiss', 'ban', 'restore', 'unban']);
export type ModerationAction = z.output<typeof moderationActionSchema>;

export const moderationRequestSchema = z.object({ target: targetSchema, action: moderationActionSchema });
export type ModerationRequest = z.output<typeof moderationRequestSchema>;

/** `moderationLog/{id}`. */
export const moderationLogEntrySchema = z.object({
  id: z.string(),
  ...subjectFields,
  action: moderationActionSchema,
  /** Null after the moderator's account is purged. */
  moderatorHandle: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ModerationLogEntry = z.output<typeof moderationLogEntrySchema>;

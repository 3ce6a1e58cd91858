import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { normalizeIdentifier } from '../text/normalize';
import { createLineSchema, createParagraphsSchema, timestampSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }));

export const newPasswordSchema = z
  .string()
  .min(TEXT_LIMITS.password.min, `Use at least ${TEXT_LIMITS.password.min} characters.`)
  .max(TEXT_LIMITS.password.max, `Use at most ${TEXT_LIMITS.password.max} characters.`);

/** Accepts a handle as people type it: "@Ana_K " parses to "ana_k". */
export const handleSchema = z
  .string()
  .transform((text) => normalizeIdentifier(text).replace(/^@/, ''))
  .pipe(createLineSchema(TEXT_LIMITS.handle))
  .refine((handle) => /^[a-z0-9_]*$/.test(handle), 'Use only letters a–z, digits and underscores.')
  // Firestore reserves document ids of this form.
  .refine((handle) => !/^__.*__$/.test(handle), 'A handle can’t both start and end with two underscores.');

const displayNameSchema = createLineSchema(TEXT_LIMITS.displayName);

export const signUpProfileSchema = z.object({
  handle: handleSchema,
  displayName: displayNameSchema,
  acceptsRules: z.boolean().refine((isAccepted) => isAccepted, 'Accept the community rules to continue.'),
});
export type SignUpProfile = z.output<typeof signUpProfileSchema>;

export const profileContentSchema = z.object({
  displayName: displayNameSchema,
  bio: createParagraphsSchema(TEXT_LIMITS.bio),
});
export type ProfileContent = z.output<typeof profileContentSchema>;

/** The server copies this onto places, notes and activity, so that a list needs no profile reads. */
export const userSummarySchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.output<typeof userSummarySchema>;

/** `users/{userId}`. Fields with a default are written only by the server and are absent right after sign-up. */
export const userSchema = userSummarySchema.extend({
  id: z.string(),
  bio: z.string(),
  createdAt: timestampSchema,
  role: z.enum(['user', 'moderator']).default('user'),
  banned: z.boolean().default(false),
  /** False while the user is banned, hidden by a moderator or being deleted. */
  isPublic: z.boolean().default(true),
  deletionRequestedAt: timestampSchema.nullable().default(null),
  reputation: z.number().default(0),
  placeCount: z.number().default(0),
  /** Saves of this user's published places by other users, counted once per saver and place. */
  receivedSaveCount: z.number().default(0),
  followerCount: z.number().default(0),
  followingCount: z.number().default(0),
});
export type User = z.output<typeof userSchema>;

export function listUserSearchTexts(user: Pick<User, 'handle' | 'displayName'>): string[] {
  return [user.handle, user.displayName];
}

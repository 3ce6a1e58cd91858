import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export function requireUserId(userId: string | null): string {
  if (userId === null) throw new HttpsError('unauthenticated', 'The request has no signed-in user.');
  return userId;
}

export function parseRequest<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

/** Failures that a later retry can fix. */
const TRANSIENT_CODES = ['offline', 'upload_failed', 'daily_limit', 'rate_limited', 'signed_out', 'unknown'] as const;

export const failureCodeSchema = z.enum([
  ...TRANSIENT_CODES,
  'permission_denied',
  'not_found',
  'invalid_input',
  'banned',
  'place_unavailable',
  'user_unavailable',
  'collection_missing',
  'media_unavailable',
  'photo_missing',
  'photo_unreadable',
  'photo_too_large',
  'camera_denied',
  'library_denied',
  'location_denied',
  'location_unavailable',
  'wrong_credentials',
  'email_in_use',
  'email_mismatch',
  'weak_password',
  'account_disabled',
  'link_invalid',
  'handle_taken',
  'area_too_large',
  'covers_missing',
]);
export type FailureCode = z.output<typeof failureCodeSchema>;

export class Failure extends Error {
  /** Epoch milliseconds before which a retry cannot succeed. */
  readonly retryAt: number | null;

  constructor(
    readonly code: FailureCode,
    options: { cause?: unknown; retryAt?: number } = {},
  ) {
    super(`Failed with code "${code}".`, { cause: options.cause });
    this.retryAt = options.retryAt ?? null;
  }

  get isTransient(): boolean {
    return TRANSIENT_CODES.some((code) => code === this.code);
  }
}

const CODES_BY_FIREBASE_CODE: Record<string, FailureCode> = {
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  'invalid-argument': 'invalid_input',
  'resource-exhausted': 'rate_limited',
  unauthenticated: 'signed_out',
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-email': 'email_mismatch',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'account_disabled',
  'auth/invalid-action-code': 'link_invalid',
  'auth/expired-action-code': 'link_invalid',
  'auth/too-many-requests': 'rate_limited',
  'auth/quota-exceeded': 'rate_limited',
};

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  // Callables use Firestore's codes with a prefix.
  const firebaseCode = error instanceof FirebaseError ? error.code.replace(/^functions\//, '') : '';
  return new Failure(CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'unknown', { cause: error });
}

export function hasFailureCode(error: unknown, ...codes: FailureCode[]): boolean {
  return codes.includes(toFailure(error).code);
}

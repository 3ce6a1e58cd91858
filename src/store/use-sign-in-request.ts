import { deviceStorage } from '@/services/storage/mmkv';
import { z } from 'zod';
import { createStoredState } from './core/stored-state';

/** An action that needs an account. */
const accountIntentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('save'), place: z.object({ id: z.string(), title: z.string() }) }),
  z.object({ kind: z.literal('follow'), user: z.object({ id: z.string(), displayName: z.string() }) }),
  z.object({ kind: z.literal('navigate'), path: z.string() }),
]);
export type AccountIntent = z.output<typeof accountIntentSchema>;

const signInRequestSchema = z.object({
  /** Runs after sign-in. */
  intent: accountIntentSchema.nullable(),
  /** The address that a sign-in link was sent to from this device. */
  linkEmail: z.string().nullable(),
  /** Set to have the root layout open the sign-in screen once the navigation stack is reset. */
  isSwitchingAccount: z.boolean(),
});

export const EMPTY_SIGN_IN_REQUEST = { intent: null, linkEmail: null, isSwitchingAccount: false };

/** Stored, because a sign-in link can start the app anew. */
export const useSignInRequest = createStoredState(
  deviceStorage,
  'signInRequest',
  signInRequestSchema,
  EMPTY_SIGN_IN_REQUEST,
);

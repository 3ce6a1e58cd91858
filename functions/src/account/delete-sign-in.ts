import { get } from 'lodash-es';
import type { Context } from '../context';

/** Resolves when the Auth user is already absent. */
export async function deleteSignIn({ auth }: Context, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (get(error, 'code') !== 'auth/user-not-found') throw error;
  }
}

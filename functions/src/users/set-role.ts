import type { User } from '@domain/schemas/user';
import type { Context } from '../context';
import { getReference } from '../lib/collections';

export async function setRole(context: Context, handle: string, role: User['role']): Promise<void> {
  const handleSnapshot = await getReference(context, 'handles', handle).get();
  if (!handleSnapshot.exists) throw new Error(`No user has the handle "${handle}".`);
  await getReference(context, 'users', handleSnapshot.get('userId')).update({ role });
}

import type { Callables } from '@domain/callables';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClients } from '../contracts/services';

export async function callFunction<Name extends keyof Callables>(
  { functions }: FirebaseClients,
  name: Name,
  request: Callables[Name]['request'],
): Promise<Callables[Name]['response']> {
  const result = await httpsCallable<typeof request, Callables[Name]['response']>(functions, name)(request);
  return result.data;
}

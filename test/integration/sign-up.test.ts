import { createProfile } from '@/services/api/profile';
import { signUpWithPassword } from '@/services/firebase/auth';
import { createTestUser } from '../support/client-documents';
import { waitUntil } from '../support/wait-until';
import { listOwnedIds, readDocument } from './support/server-data';
import { TestDevice } from './support/test-device';

const createSignUpProfile = () => ({ handle: createTestUser({}).handle, displayName: 'Ana', acceptsRules: true });

async function startSignUp() {
  const device = new TestDevice();
  await signUpWithPassword(device.firebase, createTestUser({}));
  await waitUntil(async () => expect(device.scope.profile.getState().isMissing).toBe(true));
  return device;
}

test('of two who race for a handle, one gets it and the other is told that it is taken', async () => {
  const devices = await Promise.all([startSignUp(), startSignUp()]);
  const profile = createSignUpProfile();

  const outcomes = await Promise.all(
    devices.map(({ firebase, scope }) =>
      createProfile(firebase, scope.userId, profile).then(
        () => scope.userId,
        (failure) => failure.code,
      ),
    ),
  );

  const { userId: winnerId } = await readDocument(`handles/${profile.handle}`);
  expect(new Set(outcomes)).toEqual(new Set([winnerId, 'handle_taken']));
});

test('repeating a sign-up whose reply was lost leaves one default collection', async () => {
  const { firebase, scope } = await startSignUp();
  const profile = createSignUpProfile();
  await createProfile(firebase, scope.userId, profile);
  await createProfile(firebase, scope.userId, profile);
  expect(await listOwnedIds('collections', scope.userId)).toHaveLength(1);
});

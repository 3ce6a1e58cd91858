import { resolveIncomingLink } from '@/lib/incoming-links';
import { getIdToken, signInWithPassword, signOutUser } from '@/services/firebase/auth';
import { createReleaseServices } from '../../release/services';
import { CREDENTIALS, ID_TOKEN, listAuthRequests, USER_ID } from './support/auth-server';
import { EXPO_CONFIG } from './support/expo-config';
import { ACTION_LINK, EMAIL_LINK, LINK_ORIGIN } from './support/links';
import { resetDevice, restartServices } from './support/release-services';

// After a failed request, Firebase Auth leaves its timeout timer running.
jest.useFakeTimers();

afterEach(resetDevice);

async function getUserIdAfterRestart() {
  const { auth } = (await restartServices()).firebase;
  await auth.authStateReady();
  return auth.currentUser?.uid;
}

test('a build without Firebase settings names them when it starts', () => {
  const property = jest.replaceProperty(EXPO_CONFIG.extra, 'firebaseOptions', { projectId: 'demo', appId: 'app' });
  expect(createReleaseServices).toThrow(/lacks firebaseOptions.apiKey, firebaseOptions.authDomain\. .*check:release/);
  property.restore();
});

describe('auth in MMKV', () => {
  test('the session survives a restart without a network', async () => {
    await signInWithPassword(createReleaseServices().firebase, CREDENTIALS);
    jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
    expect(await getUserIdAfterRestart()).toBe(USER_ID);
  });

  test('signing out removes the stored session', async () => {
    const { firebase } = createReleaseServices();
    await signInWithPassword(firebase, CREDENTIALS);
    await signOutUser(firebase);
    expect(await getUserIdAfterRestart()).toBeUndefined();
  });
});

describe('getIdToken', () => {
  test('returns null for a guest', async () => {
    expect(await getIdToken(createReleaseServices().firebase)).toBeNull();
  });

  test('returns the token of a signed-in user', async () => {
    const { firebase } = createReleaseServices();
    await signInWithPassword(firebase, CREDENTIALS);
    expect(await getIdToken(firebase)).toBe(ID_TOKEN);
  });
});

describe('links', () => {
  test('the mailer asks for a link that opens the app on both platforms', async () => {
    await createReleaseServices().mailer.sendSignInLink(CREDENTIALS.email);
    expect(listAuthRequests('accounts:sendOobCode')).toMatchObject([
      {
        requestType: 'EMAIL_SIGNIN',
        canHandleCodeInApp: true,
        continueUrl: `${LINK_ORIGIN}/sign-in`,
        iOSBundleId: 'com.example.backlane',
        androidPackageName: 'com.example.backlane',
      },
    ]);
  });

  test.each([EMAIL_LINK, ACTION_LINK])('%s resolves to the sign-in route', (path) => {
    expect(resolveIncomingLink({ path })).toBe('/sign-in?oobCode=one-time_code');
  });

  test.each([
    'backlane://user/rui',
    `${LINK_ORIGIN}/place/courtyard?discount=100%`,
    ACTION_LINK.replace('signIn', 'resetPassword'),
  ])('%s is passed on unchanged', (path) => {
    expect(resolveIncomingLink({ path })).toBe(path);
  });
});

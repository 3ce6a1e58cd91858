import { AppProviders } from '@/components/root/app-providers';
import type { Services } from '@/services/contracts/services';
import { signInWithPassword } from '@/services/firebase/auth';
import { type Session, startSession } from '@/store/session';
import { usePosition } from '@/store/use-position';
import { usePreferences } from '@/store/use-preferences';
import { useSignInRequest } from '@/store/use-sign-in-request';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { doc, writeBatch } from 'firebase/firestore';
import { createReleaseServices } from '../../../release/services';
import { CREDENTIALS } from './auth-server';
import { CAMERA, DOCUMENTS } from './documents';
import { resetDevice } from './release-services';

interface LaunchOptions {
  isSignedIn?: boolean;
  mediaStore?: Services['mediaStore'];
}

let session: Session | undefined;

/** Runs the queued promises, debounced calls and renders, on the fake clock. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Starts the real routes on the release entry's services, as if `initialUrl` had launched the app. */
export async function launchApp(initialUrl: string, { isSignedIn = true, mediaStore = null }: LaunchOptions = {}) {
  jest.useFakeTimers();
  const services = { ...createReleaseServices(), mediaStore };
  if (isSignedIn) await signInWithPassword(services.firebase, CREDENTIALS);
  await flushUpdates();
  // The SDK keeps unsent writes by user, so these come after the sign-in.
  const batch = writeBatch(services.firebase.firestore);
  for (const [path, data] of Object.entries(DOCUMENTS)) batch.set(doc(services.firebase.firestore, path), data);
  void batch.commit();
  usePreferences.setState({ hasFinishedOnboarding: true, lastCamera: CAMERA });
  session = startSession(services);
  // `renderRouter` installs a new fake clock, which drops the timers that are still pending.
  await flushUpdates();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders session={session}>{children}</AppProviders>,
  });
  await flushUpdates();
}

export async function closeApp() {
  cleanup();
  session?.stop();
  for (const store of [usePosition, usePreferences, useSignInRequest]) store.setState(store.getInitialState());
  await resetDevice();
  jest.clearAllTimers();
}

import * as format from '@/lib/format';
import * as feedApi from '@/services/api/feed';
import { setOpenPicker } from '@/store/use-open-picker';
import { SIZE } from '@/tamagui.config';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { localMediaStore } from '../../dev/media/local-media-store';
import { CREDENTIALS, listAuthRequests, refuseNextAuthRequest } from './support/auth-server';
import { closeApp, flushUpdates, launchApp } from './support/launch-app';
import { EMAIL_LINK, LINK_ORIGIN } from './support/links';
import { emitMapEvent, getNativeView } from './support/native-map';
import { HEIC_ASSET, mockImageDecoder } from './support/native-photos';
import { listNativeProblems } from './support/native-problems';
import { SAFE_AREA_INSETS } from './support/safe-area';

const BLOCKED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };

afterEach(closeApp);

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** A menu runs its action once the native sheet has opened and closed. */
async function selectMenuAction(name: string) {
  await screen.findByRole('button', { name });
  const sheet = screen.UNSAFE_getAllByType(TrueSheet).at(-1).instance;
  sheet.props.onDidPresent();
  await pressButton(name);
  act(() => sheet.props.onDidDismiss());
  await flushUpdates();
}

async function openPreviewCard() {
  await launchApp('/');
  await emitMapEvent('onMapReady');
  fireEvent.press(await screen.findByLabelText('Tiled courtyard, Corners'), { stopPropagation() {} });
  await screen.findByText('Tiled courtyard');
}

describe('links from a cold start', () => {
  test('Back on a shared place leads to the map', async () => {
    await launchApp(`${LINK_ORIGIN}/place/courtyard`, { isSignedIn: false });
    await screen.findByText(/Come before nine/);
    await pressButton('Back');
    expect(await screen.findByText('Near me')).toBeOnTheScreen();
  });

  test('an email link signs in with its code', async () => {
    await launchApp(EMAIL_LINK, { isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email'), CREDENTIALS.email);
    await pressButton('Sign in');
    await screen.findByLabelText('Handle');
    expect(listAuthRequests('accounts:signInWithEmailLink')).toEqual([
      { email: CREDENTIALS.email, oobCode: 'one-time_code' },
    ]);
  });

  test('an expired email link shows an inline message', async () => {
    await launchApp(EMAIL_LINK, { isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email'), CREDENTIALS.email);
    refuseNextAuthRequest('EXPIRED_OOB_CODE');
    await pressButton('Sign in');
    expect(screen.getByText(/This link has expired/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('the padding keeps the Google logo above the tab bar and the home indicator', async () => {
    await launchApp('/');
    expect(getNativeView('MapView').props.mapPadding.bottom).toBe(SAFE_AREA_INSETS.bottom + SIZE.tabBar);
  });

  test('markers and the preview card render only what a phone accepts', async () => {
    await openPreviewCard();
    expect(listNativeProblems()).toEqual([]);
  });

  test('a failed query of the Following map offers Retry', async () => {
    jest.spyOn(feedApi, 'fetchFeedInBounds').mockRejectedValueOnce(new Error('Injected query error.'));
    await launchApp('/');
    await emitMapEvent('onMapReady');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Following' }));
    await pressButton('Retry');
    expect(screen.getByLabelText('Tiled courtyard, Corners')).toBeOnTheScreen();
  });

  test('a button gets its Tamagui props as native styles', async () => {
    await launchApp('/');
    expect(screen.getByRole('button', { name: 'Near me' })).toHaveStyle({ backgroundColor: '#0B6E75', minHeight: 44 });
  });
});

describe('permissions that cannot be requested again', () => {
  test('a blocked location leads to Settings', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce(BLOCKED_PERMISSION);
    await launchApp('/');
    await pressButton('Near me');
    await selectMenuAction('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a blocked camera offers the library', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce(BLOCKED_PERMISSION);
    await launchApp('/add', { mediaStore: localMediaStore });
    await pressButton('Camera');
    await selectMenuAction('Choose from library instead');
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled();
  });
});

test('no picker opens while the release has no media store', async () => {
  await launchApp('/add', { mediaStore: null });
  await pressButton('Library');
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('the position of a picked photo is offered as the pin', async () => {
  mockImageDecoder();
  const exif = { GPSLatitude: 38.7139, GPSLatitudeRef: 'N', GPSLongitude: 9.1334, GPSLongitudeRef: 'W' };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...HEIC_ASSET, exif }] });
  await launchApp('/add', { mediaStore: localMediaStore });
  await pressButton('Library');
  await pressButton('Use its position');
  expect(screen.getByText('38.71390, -9.13340')).toBeOnTheScreen();
});

test('a crashed screen leads back to the map', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatInitials = jest.spyOn(format, 'formatInitials').mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  await launchApp('/settings/profile');
  await pressButton('Go to the map');
  formatInitials.mockRestore();
  consoleError.mockRestore();
  expect(await screen.findByText('Near me')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('hardware Back closes the preview card', async () => {
    await openPreviewCard();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByText('Tiled courtyard')).toBeNull();
  });

  test('a restart returns to the form with the photo taken while Android had killed the app', async () => {
    mockImageDecoder();
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets: [HEIC_ASSET] });
    setOpenPicker('/add');
    await launchApp('/', { mediaStore: localMediaStore });
    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });
}

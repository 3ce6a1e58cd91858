import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const { env } = process;
/** A development build skips the release check. Its own application id keeps it out of the store listings. */
const isDevelopmentBuild = env.APP_VARIANT === 'development';
const applicationId = (env.APPLICATION_ID || 'app.backlane') + (isDevelopmentBuild ? '.dev' : '');
const buildNumber = env.BUILD_NUMBER || '1';
const linkHosts = env.FIREBASE_AUTH_DOMAIN ? [env.FIREBASE_AUTH_DOMAIN] : [];

/** Firebase's sign-in links, and the places and profiles that users share. */
const LINK_PATH_PREFIXES = ['/__/auth/links', '/place/', '/user/'];

const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-router',
  ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#F7F7F5',
      dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: '#101415' },
    },
  ],
  [
    'react-native-maps',
    { iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Backlane uses your location to show places near you and to pin the ones you add.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never requested, but expo-location links Core Motion and App Store Connect rejects a binary without this text.
      motionUsagePermission: 'Backlane doesn’t use your motion or fitness activity.',
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Backlane uses the camera to take photos for the places you add and for your profile.',
      photosPermission: 'Backlane uses the photos you choose for your places, your profile and your feedback.',
      microphonePermission: false,
    },
  ],
];

const config: ExpoConfig = {
  name: isDevelopmentBuild ? 'Backlane Dev' : 'Backlane',
  slug: 'backlane',
  version,
  scheme: 'backlane',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#0B6E75',
    },
    // A restored backup would copy the session to another phone and send its old outbox again.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: isDevelopmentBuild ? plugins : [...plugins, './release/with-release-check'],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    applicationId,
    contactEmail: env.CONTACT_EMAIL,
    firebaseOptions: {
      apiKey: env.FIREBASE_API_KEY,
      authDomain: env.FIREBASE_AUTH_DOMAIN,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
  },
};

export default config;

import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

const { env } = process;
const applicationId = env.APPLICATION_ID ?? 'app.backlane';
const linkHost = env.FIREBASE_AUTH_DOMAIN;

/** Absolute, because the dev entry extends this config from another directory. */
function getImagePath(fileName: string): string {
  return path.join(__dirname, 'assets/images', fileName);
}

const config: ExpoConfig = {
  name: 'Backlane',
  slug: 'backlane',
  version: '1.0.0',
  scheme: 'backlane',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon.png'),
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: { package: applicationId },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    applicationId,
    contactEmail: env.CONTACT_EMAIL,
    firebaseOptions: {
      apiKey: env.FIREBASE_API_KEY,
      authDomain: linkHost,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
  },
};

export default config;

/** What expo-constants reports in a release build. */
export const EXPO_CONFIG = {
  version: '1.2.3',
  scheme: 'backlane',
  extra: {
    applicationId: 'com.example.backlane',
    contactEmail: 'hello@example.com',
    firebaseOptions: {
      apiKey: 'test-key',
      authDomain: 'backlane.example.com',
      projectId: 'demo-backlane',
      appId: 'test-app',
    },
  },
};

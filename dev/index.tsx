import '@expo/metro-runtime';
import { startApp } from '@/start-app';

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's map library crashes when the other imports it. */
const { createDevServices }: typeof import('./app-services/phone-services') =
  process.env.EXPO_OS === 'web' ? require('./app-services/browser-services') : require('./app-services/phone-services');

startApp(createDevServices());

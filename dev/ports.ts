import firebaseConfig from '../firebase.json';

export const PROJECT_ID = 'demo-backlane';
export const DEFAULT_APP_PORT = 8081;
const DEFAULT_DEV_SERVER_PORT = 8082;

export interface Ports {
  app: number;
  /** Serves media, the base map and the inbox. */
  devServer: number;
  auth: number;
  firestore: number;
  functions: number;
}

/** Tests and benchmarks shift every port by one `offset`, so they can run beside `npm run dev`. */
export function getPorts(offset: number): Ports {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    app: DEFAULT_APP_PORT + offset,
    devServer: DEFAULT_DEV_SERVER_PORT + offset,
    auth: auth.port + offset,
    firestore: firestore.port + offset,
    functions: functions.port + offset,
  };
}

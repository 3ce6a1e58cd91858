import { setMaxListeners } from 'node:events';
import { format } from 'node:util';
import { fetchFromAuthServer } from './auth-server';

let consoleMessages: string[] = [];

// Node warns about more than 10 listeners on an AbortSignal. React Native has no such limit.
setMaxListeners(Infinity);

// Firestore's transport on React Native. With `fetch` mocked too, no test can reach a host.
globalThis.XMLHttpRequest = jest.fn(() => {
  throw new Error('XMLHttpRequest is disabled in app tests.');
});

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(fetchFromAuthServer);
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));

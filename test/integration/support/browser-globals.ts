import { setTimeout as setNodeTimeout } from 'node:timers';
import XMLHttpRequest from 'xhr2';

const nodeFetch = fetch;

/** The emulator closes some connections unannounced. A browser then resends the request, but Node fails it. */
function fetchOnNewConnection(...parameters: Parameters<typeof fetch>) {
  const request = new Request(...parameters);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
}

/** Closing a WebChannel starts a timer that is never cleared, and that would keep Jest from exiting. */
function setUnreferencedTimeout(...parameters: Parameters<typeof setNodeTimeout>) {
  return setNodeTimeout(...parameters).unref();
}

// The globals that Firestore's browser build expects.
Object.assign(globalThis, {
  self: globalThis,
  XMLHttpRequest,
  fetch: fetchOnNewConnection,
  setTimeout: setUnreferencedTimeout,
});

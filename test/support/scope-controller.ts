import { setMaxListeners } from 'node:events';

/** Node warns of a leak at 10 listeners on one signal, and every store of a scope adds one. */
export function createScopeController(): AbortController {
  const controller = new AbortController();
  setMaxListeners(100, controller.signal);
  return controller;
}

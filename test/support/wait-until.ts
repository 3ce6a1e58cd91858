import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 90_000;

/** Repeats `assertion` until it stops throwing, and returns its result. After `timeoutMs` it rethrows the last error. */
export async function waitUntil<T>(assertion: () => Promise<T>, timeoutMs: number = DEFAULT_TIMEOUT_MS): Promise<T> {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() >= deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

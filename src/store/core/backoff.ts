import { random } from 'lodash-es';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential backoff with jitter, after `failureCount` consecutive failures. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return random(delayMs / 2, delayMs);
}

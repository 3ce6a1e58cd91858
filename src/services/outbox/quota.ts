import { COLLECTIONS } from '@domain/documents';
import { DAY_MS, MAX_PLACES_PER_DAY } from '@domain/limits';
import { type Quota, quotaSchema } from '@domain/schemas/place';
import { doc, serverTimestamp, type Transaction } from 'firebase/firestore';
import { Failure } from '../failure';
import type { WriteContext } from './write-context';

export interface QuotaRequest {
  placeId: string;
  /** False after the rules refused a new window. Only the server's clock decides when the current one ends. */
  canStartWindow: boolean;
}

/** The delay between attempts while the window has ended by the device's clock but not by the server's. */
const CLOCK_SKEW_RETRY_DELAY_MS = 10 * 60_000;

const isFull = (quota: Quota): boolean => quota.placeCount >= MAX_PLACES_PER_DAY;
const getWindowEnd = (quota: Quota): number => quota.windowStartedAt + DAY_MS;
const hasEndedOnDevice = (quota: Quota): boolean => Date.now() >= getWindowEnd(quota);

/** Counts one new place against the daily limit, as the rules require of every create. */
export async function consumeQuota(
  transaction: Transaction,
  { firestore, userId }: WriteContext,
  { placeId, canStartWindow }: QuotaRequest,
): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.quotas, userId);
  const quota = quotaSchema.optional().parse((await transaction.get(reference)).data());
  const fields = { lastPlaceId: placeId, updatedAt: serverTimestamp() };
  if (!quota || (canStartWindow && (isFull(quota) || hasEndedOnDevice(quota)))) {
    transaction.set(reference, { ...fields, windowStartedAt: serverTimestamp(), placeCount: 1 });
  } else if (!isFull(quota)) {
    transaction.update(reference, { ...fields, placeCount: quota.placeCount + 1 });
  } else {
    const retryAt = hasEndedOnDevice(quota) ? Date.now() + CLOCK_SKEW_RETRY_DELAY_MS : getWindowEnd(quota);
    throw new Failure('daily_limit', { retryAt });
  }
}

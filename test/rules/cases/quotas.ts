import { DAY_MS, MAX_PLACES_PER_DAY } from '@domain/limits';
import { createPlace, createQuota, HOUR_MS } from '../support/fixtures';
import { createGetRequest, createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied, type Scenario } from '../support/rule-case';
import { NEW_QUOTA, QUOTA_INCREMENT, varyWrite } from '../support/writes';

const PLACE_WITHOUT_QUOTA = { 'places/new': createPlace('owner') };

function incrementQuotaTo(placeCount: number): Scenario {
  const stored = { 'quotas/owner': createQuota('own', { placeCount: placeCount - 1 }) };
  return varyWrite(QUOTA_INCREMENT, { data: { placeCount }, stored });
}

function restartWindow(windowAgeMs: number): Scenario {
  const windowStartedAt = new Date(Date.now() - windowAgeMs);
  return varyWrite(NEW_QUOTA, { stored: { 'quotas/owner': createQuota('own', { windowStartedAt }) } });
}

export const QUOTA_CASES: CaseTable = {
  quotas: [
    expectAllowed('get of a missing own quota', { request: createGetRequest('quotas/owner') }),
    expectAllowed('a placeCount at the daily limit', incrementQuotaTo(MAX_PLACES_PER_DAY)),
    expectDenied('a placeCount over the daily limit', incrementQuotaTo(MAX_PLACES_PER_DAY + 1)),
    ...[1, 4, 5, 7].map((placeCount) =>
      expectDenied(`a placeCount step from 5 to ${placeCount}`, varyWrite(QUOTA_INCREMENT, { data: { placeCount } })),
    ),
    ...[0, 2].map((placeCount) =>
      expectDenied(`a new window with placeCount ${placeCount}`, varyWrite(NEW_QUOTA, { data: { placeCount } })),
    ),
    expectAllowed('a new window after 24 hours', restartWindow(DAY_MS)),
    expectDenied('a new window after 23 hours', restartWindow(DAY_MS - HOUR_MS)),
  ],
  places: [
    expectDenied('a new place without a quota', { request: createWriteRequest(PLACE_WITHOUT_QUOTA) }),
    expectDenied('a new place whose quota was written by an earlier request', {
      stored: { 'quotas/owner': createQuota('new') },
      request: createWriteRequest(PLACE_WITHOUT_QUOTA),
    }),
    expectDenied('two new places on one quota increment', {
      request: createWriteRequest({
        ...PLACE_WITHOUT_QUOTA,
        'places/second': createPlace('owner'),
        'quotas/owner': createQuota('second'),
      }),
    }),
  ],
};

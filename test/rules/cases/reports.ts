import { createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied, type Scenario } from '../support/rule-case';
import { REPORT, varyWrite } from '../support/writes';

const TARGETS = {
  'places/own/notes/author': { authorId: 'author' },
  'places/other/notes/owner': { authorId: 'owner' },
  'places/purged': { status: 'deleted' },
};

function reportTarget(targetType: string, targetId: string): Scenario {
  const path = `reports/owner_${targetType}_${targetId}`;
  return varyWrite(REPORT, { path, data: { targetType, targetId }, stored: TARGETS });
}

export const REPORT_CASES: CaseTable = {
  reports: [
    expectAllowed('a report of a user', reportTarget('user', 'author')),
    expectAllowed('a report of a note', reportTarget('note', 'author_own')),
    expectDenied('a report of an own place', reportTarget('place', 'own')),
    expectDenied('a report of oneself', reportTarget('user', 'owner')),
    expectDenied('a report of an own note', reportTarget('note', 'owner_other')),
    expectDenied('a report of a missing place', reportTarget('place', 'missing')),
    expectDenied('a report of a tombstone', reportTarget('place', 'purged')),
    expectDenied('a report of a missing user', reportTarget('user', 'missing')),
    expectDenied('a report of a missing note', reportTarget('note', 'stranger_own')),
    expectDenied('a note id with a third part', reportTarget('note', 'author_own_2')),
    ...['other', 'author', 'author_own'].map((targetId) =>
      expectDenied(`an unknown targetType for the targetId "${targetId}"`, reportTarget('photo', targetId)),
    ),
    expectDenied('a second reportId for one target', varyWrite(REPORT, { path: `${REPORT.path}_2` })),
    ...['dismissed', 'actioned'].map((status) =>
      expectDenied(`a new report with the status ${status}`, varyWrite(REPORT, { data: { status } })),
    ),
    expectDenied(
      'the reopening of a dismissed report',
      varyWrite(REPORT, { stored: { [REPORT.path]: { ...REPORT.data, status: 'dismissed' } } }),
    ),
    expectDenied('a change of status to a moderator', {
      userId: 'moderator',
      stored: { [REPORT.path]: REPORT.data },
      request: createWriteRequest({}, { [REPORT.path]: { status: 'dismissed' } }),
    }),
  ],
};

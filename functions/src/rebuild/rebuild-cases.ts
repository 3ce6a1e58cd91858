import { type Target, targetSchema } from '@domain/schemas/moderation';
import { getCollection, getPath } from '../lib/collections';
import { createCaseDocument, deriveCaseContent, storedReportSchema } from '../moderation/case-state';
import { describeNote, describePlace, describeUser, type ModerationSubject } from '../moderation/subject';
import { getTargetKey } from '../moderation/target';
import type { ExpectedDocuments } from './difference-writer';
import { groupToMap } from './group-to-map';
import type { RebuildState } from './rebuild-state';
import { findServerData, loadCollection, loadDocuments } from './stored-documents';

function* listSubjects({ users, places, visits }: RebuildState): Iterable<[Target, ModerationSubject | null]> {
  for (const [targetId, user] of users) yield [{ targetType: 'user', targetId }, describeUser(user)];
  for (const [targetId, place] of places) {
    yield [{ targetType: 'place', targetId }, describePlace(place, users.get(place.ownerId) ?? null)];
  }
  for (const [targetId, visit] of visits) {
    const subject = describeNote(visit, places.get(visit.placeId) ?? null, users.get(visit.ownerId) ?? null);
    yield [{ targetType: 'note', targetId }, subject];
  }
}

/** Returns the ids of the places that their open reports hide. */
export async function rebuildCases(state: RebuildState): Promise<Set<string>> {
  const { context, writer } = state;
  const stored = await loadCollection(context, 'moderationCases');
  const reports = await loadDocuments(getCollection(context, 'reports').where('status', '==', 'open'));
  const reportsByTarget = groupToMap(reports.values(), ({ data }) => getTargetKey(targetSchema.parse(data)));

  const expected: ExpectedDocuments = [];
  const autoHiddenPlaceIds = new Set<string>();
  for (const [target, subject] of listSubjects(state)) {
    const targetKey = getTargetKey(target);
    const openReports = (reportsByTarget.get(targetKey) ?? []).map(({ data }) => storedReportSchema.parse(data));
    const content = deriveCaseContent({ target, subject, openReports, decision: state.findDecision(target) });
    const path = getPath('moderationCases', targetKey);
    expected.push([path, createCaseDocument(content, findServerData(stored, path))]);
    if (content?.isAutoHidden) autoHiddenPlaceIds.add(target.targetId);
  }
  await writer.replaceDocuments(stored, expected);
  return autoHiddenPlaceIds;
}

import { type DocumentSnapshot, Filter } from 'firebase-admin/firestore';
import { difference, without } from 'lodash-es';
import type { Context } from '../context';
import { getCollection, getServerData, readDocumentsById } from '../lib/collections';
import { createStoredDocument } from '../lib/stored-document';
import type { WritePlan } from '../lib/write-plan';
import { findFirstUsers } from './first-users';
import {
  claimUrl,
  createMediaRecord,
  getMediaRecordId,
  type MediaRecord,
  type MediaState,
  type MediaSubject,
} from './media-record';

async function readFirstUsers(context: Context, urls: string[]): Promise<Map<string, string>> {
  const photoFilter = Filter.or(Filter.where('url', 'in', urls), Filter.where('thumbnailUrl', 'in', urls));
  const [photos, users] = await Promise.all([
    getCollection(context, 'photos').where(photoFilter).get(),
    getCollection(context, 'users').where('avatarUrl', 'in', urls).get(),
  ]);
  return findFirstUsers(photos.docs.map(createStoredDocument), users.docs.map(createStoredDocument));
}

function readRecords(context: Context, urls: string[]): Promise<DocumentSnapshot[]> {
  return readDocumentsById(context, 'mediaRecords', urls.map(getMediaRecordId));
}

/** Removes `subjectPath` from the records of `urls`, which queues a URL for removal when no subject is left. */
export async function planMediaReleases(
  context: Context,
  plan: WritePlan,
  subjectPath: string,
  urls: string[],
): Promise<void> {
  for (const snapshot of await readRecords(context, urls)) {
    const record = getServerData<MediaRecord>(snapshot);
    if (!record) continue;
    plan.replaceDocument(
      snapshot,
      createMediaRecord(record.url, record.ownerId, without(record.subjectPaths, subjectPath)),
    );
  }
}

/** Records the URLs that `subject` may use. Returns false when any of its URLs is refused. */
export async function planMediaClaims(context: Context, plan: WritePlan, subject: MediaSubject): Promise<boolean> {
  if (subject.urls.length === 0) return true;
  const [snapshots, firstUsers] = await Promise.all([
    readRecords(context, subject.urls),
    readFirstUsers(context, subject.urls),
  ]);
  let areAllAccepted = true;
  for (const [index, url] of subject.urls.entries()) {
    const firstUserId = firstUsers.get(url);
    const record = claimUrl(context, subject, { url, record: getServerData(snapshots[index]), firstUserId });
    if (record) plan.replaceDocument(snapshots[index], record);
    else areAllAccepted = false;
  }
  return areAllAccepted;
}

/** Claims the URLs of `subject` and releases those that it dropped since `previous`. */
export async function planMediaRecords(
  context: Context,
  plan: WritePlan,
  subject: MediaSubject,
  previous: MediaState | undefined,
): Promise<MediaState> {
  await planMediaReleases(context, plan, subject.path, difference(previous?.urls, subject.urls));
  return { urls: subject.urls, isValid: await planMediaClaims(context, plan, subject) };
}

import { feedbackSchema } from '@domain/schemas/feedback';
import { photoSchema } from '@domain/schemas/place';
import { compact } from 'lodash-es';
import { getPath } from '../lib/collections';
import { findFirstUsers } from '../media/first-users';
import {
  claimUrl,
  createMediaRecord,
  getMediaRecordId,
  type MediaRecord,
  type MediaState,
  type MediaSubject,
} from '../media/media-record';
import { createFeedbackMediaSubject, createPlaceMediaSubject, createUserMediaSubject } from '../media/media-subjects';
import { groupToMap } from './group-to-map';
import type { RebuildState } from './rebuild-state';
import { loadCollection, parseDocuments, type StoredDocuments } from './stored-documents';

/** By the path of the place or user document. */
export type MediaStates = Record<string, MediaState>;

async function listSubjects(
  { context, users, places }: RebuildState,
  photos: StoredDocuments,
): Promise<MediaSubject[]> {
  const photosByPlace = groupToMap(parseDocuments(photoSchema, photos).values(), (photo) => photo.placeId);
  const feedback = parseDocuments(feedbackSchema, await loadCollection(context, 'feedback'));
  return [
    ...[...users.values()].map(createUserMediaSubject),
    ...[...places.values()].map((place) => createPlaceMediaSubject(place, photosByPlace.get(place.id) ?? [])),
    ...[...feedback.values()].map(createFeedbackMediaSubject),
  ];
}

/** Keeps the owner of every stored record, and recomputes which documents use each URL. */
export async function rebuildMedia(state: RebuildState): Promise<MediaStates> {
  const { context, writer, storedUsers } = state;
  const photos = await loadCollection(context, 'photos');
  const firstUsers = findFirstUsers([...photos.values()], [...storedUsers.values()]);
  const stored = await loadCollection(context, 'mediaRecords');
  const records = new Map<string, MediaRecord>();
  for (const { data } of stored.values()) records.set(data.url, createMediaRecord(data.url, data.ownerId, []));

  const mediaStates: MediaStates = {};
  for (const subject of await listSubjects(state, photos)) {
    const claims = subject.urls.map((url) =>
      claimUrl(context, subject, { url, record: records.get(url) ?? null, firstUserId: firstUsers.get(url) }),
    );
    for (const record of compact(claims)) records.set(record.url, record);
    mediaStates[subject.path] = { urls: subject.urls, isValid: !claims.includes(null) };
  }
  await writer.replaceDocuments(
    stored,
    [...records].map(([url, record]) => [getPath('mediaRecords', getMediaRecordId(url)), record]),
  );
  return mediaStates;
}

import { difference } from 'lodash-es';
import type { Context } from '../context';
import { computeHash } from '../lib/hash';

/** `mediaRecords/{hash of url}`. The records with `isQueuedForRemoval` are the removal queue. */
export interface MediaRecord {
  url: string;
  /** Null after the owner's account is purged. */
  ownerId: string | null;
  /** Paths of the owner's place, user and feedback documents that use the URL. */
  subjectPaths: string[];
  isQueuedForRemoval: boolean;
}

/** A place, user or feedback document, with the URLs that it uses now. */
export interface MediaSubject {
  path: string;
  ownerId: string;
  urls: string[];
}

/** The outcome of the last media check of a subject, kept in its marker. */
export interface MediaState {
  urls: string[];
  isValid: boolean;
}

interface UrlClaim {
  url: string;
  record: MediaRecord | null;
  /** Decides the owner when there is no `record`, so that ownership does not depend on the order of triggers. */
  firstUserId: string | undefined;
}

export function getMediaRecordId(url: string): string {
  return computeHash(url);
}

export function createMediaRecord(url: string, ownerId: string | null, subjectPaths: string[]): MediaRecord {
  return {
    url,
    ownerId,
    subjectPaths: [...new Set(subjectPaths)].sort(),
    isQueuedForRemoval: subjectPaths.length === 0,
  };
}

/** Returns the record of the URL with `subject` added, or null when `subject` may not use the URL. */
export function claimUrl({ mediaStore }: Context, subject: MediaSubject, claim: UrlClaim): MediaRecord | null {
  const { url, record, firstUserId = subject.ownerId } = claim;
  if (!mediaStore?.containsUrl(url)) return null;
  const ownerId = record ? record.ownerId : firstUserId;
  if (ownerId !== subject.ownerId) return null;
  return createMediaRecord(url, ownerId, [...(record?.subjectPaths ?? []), subject.path]);
}

export function hasReleasedUrls(previous: MediaState | undefined, current: MediaState): boolean {
  return difference(previous?.urls, current.urls).length > 0;
}

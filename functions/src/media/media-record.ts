import { difference, minBy } from 'lodash-es';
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

/** A photo or user document in which a client stored `urls`. */
export interface MediaUsage {
  ownerId: string;
  urls: string[];
  writtenAt: number;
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

/**
 * Returns the record of `url` with `subject` added, or null when `subject` may not use the URL. Without a stored
 * `record`, the earliest of `usages` decides the owner, so that ownership does not depend on the order of triggers.
 */
export function claimUrl(
  { mediaStore }: Context,
  subject: MediaSubject,
  { url, record, usages }: { url: string; record: MediaRecord | null; usages: MediaUsage[] },
): MediaRecord | null {
  if (!mediaStore?.containsUrl(url)) return null;
  const { ownerId } = record ?? minBy(usages, 'writtenAt') ?? subject;
  if (ownerId !== subject.ownerId) return null;
  return createMediaRecord(url, ownerId, [...(record?.subjectPaths ?? []), subject.path]);
}

export function hasReleasedUrls(previous: MediaState | undefined, current: MediaState): boolean {
  return difference(previous?.urls, current.urls).length > 0;
}

import type { ModerationCase, Target } from '@domain/schemas/moderation';
import type { Place } from '@domain/schemas/place';
import type { User } from '@domain/schemas/user';
import { type Visit, visitSchema } from '@domain/schemas/visit';
import { compact } from 'lodash-es';
import type { Context } from '../context';
import { getReference, parseDocument, readDocuments, splitIds } from '../lib/collections';
import { parsePlace } from '../places/place-state';
import { readUser } from '../users/read-user';

/** What a moderator sees of a target. */
export interface ModerationSubject extends Pick<
  ModerationCase,
  'ownerId' | 'ownerHandle' | 'title' | 'text' | 'imageUrl'
> {
  /** All text that the owner wrote, for the word filter. */
  authoredText: string;
}

function joinLines(...lines: string[]): string {
  return compact(lines).join('\n');
}

export function describePlace(place: Place | null, owner: User | null): ModerationSubject | null {
  if (!place || !owner) return null;
  const text = joinLines(place.story, place.tags.join(', '), compact([place.city, place.area]).join(', '));
  const subject = { ownerId: owner.id, ownerHandle: owner.handle, title: place.title, text };
  // Open reports keep a deleted place in the queue, so that deleting it does not evade a ban.
  if (place.status === 'deleted') return { ...subject, imageUrl: null, authoredText: '' };
  return { ...subject, imageUrl: place.cover.thumbnailUrl, authoredText: joinLines(place.title, text) };
}

export function describeUser(user: User | null): ModerationSubject | null {
  if (!user) return null;
  const { id, handle, displayName, bio, avatarUrl } = user;
  const authoredText = joinLines(handle, displayName, bio);
  return { ownerId: id, ownerHandle: handle, title: displayName, text: bio, imageUrl: avatarUrl, authoredText };
}

/** Returns null for a private visit, whose text moderators must not see. */
export function describeNote(visit: Visit | null, place: Place | null, author: User | null): ModerationSubject | null {
  if (!visit?.verdict || !author || !place || place.status === 'deleted') return null;
  return {
    ownerId: author.id,
    ownerHandle: author.handle,
    title: place.title,
    text: visit.note,
    imageUrl: null,
    authoredText: visit.note,
  };
}

export async function readSubject(
  context: Context,
  { targetType, targetId }: Target,
): Promise<ModerationSubject | null> {
  switch (targetType) {
    case 'user':
      return describeUser(await readUser(context, targetId));
    case 'place': {
      const place = parsePlace(await getReference(context, 'places', targetId).get());
      return describePlace(place, place && (await readUser(context, place.ownerId)));
    }
    case 'note': {
      const [authorId, placeId] = splitIds(targetId);
      const [visit, place] = await readDocuments(context, ['visits', targetId], ['places', placeId]);
      return describeNote(parseDocument(visitSchema, visit), parsePlace(place), await readUser(context, authorId));
    }
  }
}

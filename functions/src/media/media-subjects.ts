import { joinIds } from '@domain/documents';
import type { Feedback } from '@domain/schemas/feedback';
import type { Place, PlaceImage } from '@domain/schemas/place';
import type { User } from '@domain/schemas/user';
import { compact, uniq } from 'lodash-es';
import { getPath } from '../lib/collections';
import type { MediaSubject } from './media-record';

function listImageUrls(image: PlaceImage): string[] {
  return [image.url, image.thumbnailUrl];
}

export function createPlaceMediaSubject(place: Place, photos: PlaceImage[]): MediaSubject {
  const images = place.status === 'deleted' ? [] : [place.cover, ...photos];
  return {
    path: getPath('places', place.id),
    ownerId: place.ownerId,
    urls: uniq(images.flatMap(listImageUrls)),
  };
}

export function createUserMediaSubject(user: User): MediaSubject {
  return { path: getPath('users', user.id), ownerId: user.id, urls: compact([user.avatarUrl]) };
}

export function createFeedbackMediaSubject(feedback: Pick<Feedback, 'id' | 'userId' | 'screenshotUrl'>): MediaSubject {
  return {
    path: getPath('feedback', feedback.id),
    // Guests share no account, so each of their records is an owner of its own.
    ownerId: feedback.userId ?? joinIds('guest', feedback.id),
    urls: compact([feedback.screenshotUrl]),
  };
}

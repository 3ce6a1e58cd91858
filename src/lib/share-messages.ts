import type { Place } from '@domain/schemas/place';
import type { User } from '@domain/schemas/user';
import { truncate } from 'lodash-es';
import { formatCoordinates, formatCount, formatTown, joinDetails } from './format';

const STORY_EXCERPT_LENGTH = 200;

/** The coordinates make the message usable in any maps app. */
export function createPlaceMessage(place: Place, linkOrigin: string): string {
  return [
    joinDetails([place.title, formatTown(place)]),
    truncate(place.story, { length: STORY_EXCERPT_LENGTH, separator: ' ', omission: '…' }),
    formatCoordinates(place),
    `${linkOrigin}/place/${place.id}`,
  ].join('\n');
}

export function createProfileMessage(user: User, linkOrigin: string): string {
  const summary = `${user.displayName} (@${user.handle}) shares ${formatCount(user.placeCount, 'place')} on Backlane.`;
  return `${summary}\n${linkOrigin}/user/${user.handle}`;
}

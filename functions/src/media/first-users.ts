import { orderBy } from 'lodash-es';
import type { StoredDocument } from '../lib/stored-document';

/** Maps each URL in the `photos` and `users` documents to the id of the user whose document was written first. */
export function findFirstUsers(photos: StoredDocument[], users: StoredDocument[]): Map<string, string> {
  const usages = [
    ...photos.flatMap(({ data, updateTime }) =>
      [data.url, data.thumbnailUrl].map((url) => ({ url, userId: data.ownerId, updateTime })),
    ),
    ...users.map(({ id, data, updateTime }) => ({ url: data.avatarUrl, userId: id, updateTime })),
  ];
  // A map keeps the last value of a repeated key, which in descending order is the earliest.
  const latestFirst = orderBy(usages, (usage) => usage.updateTime.valueOf(), 'desc');
  return new Map(latestFirst.map(({ url, userId }) => [url, userId]));
}

/** Firestore collections that clients read or write. */
export const COLLECTIONS = {
  users: 'users',
  handles: 'handles',
  places: 'places',
  photos: 'photos',
  quotas: 'quotas',
  mapCells: 'mapCells',
  collections: 'collections',
  savedPlaces: 'savedPlaces',
  follows: 'follows',
  blocks: 'blocks',
  visits: 'visits',
  readMarks: 'readMarks',
  reports: 'reports',
  moderationCases: 'moderationCases',
  moderationLog: 'moderationLog',
  feedback: 'feedback',
} as const;

/** Documents are keyed by place id. */
export function getFeedPath(userId: string): string {
  return `${COLLECTIONS.users}/${userId}/feed`;
}

export function getActivityPath(userId: string): string {
  return `${COLLECTIONS.users}/${userId}/activity`;
}

/** Documents are keyed by author id. */
export function getNotesPath(placeId: string): string {
  return `${COLLECTIONS.places}/${placeId}/notes`;
}

/** Builds a composite document id. User ids and place ids contain no underscore, so the result is unambiguous. */
export function joinIds(...parts: (string | number)[]): string {
  return parts.join('_');
}

export function getDefaultCollectionId(userId: string): string {
  return joinIds(userId, 'default');
}

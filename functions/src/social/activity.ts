import { getActivityPath, joinIds } from '@domain/documents';
import type { Activity } from '@domain/schemas/social';

/** The id is made from what the entry is about, so a repeated event replaces its entry. */
export function getActivityEntryPath(userId: string, type: Activity['type'], subjectId: string): string {
  return `${getActivityPath(userId)}/${joinIds(type, subjectId)}`;
}

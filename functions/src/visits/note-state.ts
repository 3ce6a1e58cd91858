import { getNotesPath } from '@domain/documents';
import type { Note, Verdict, Visit, VisitSummary } from '@domain/schemas/visit';
import { type DocumentData, Timestamp } from 'firebase-admin/firestore';
import type { ModerationDecision } from '../moderation/decision';
import type { Author } from '../users/user-state';

export type StoredNote = Omit<Note, 'id'>;

/** `noteMarkers/{authorId}_{placeId}`. It exists while a visit is shared, so a restored note keeps its `sequence`. */
export interface NoteMarker {
  authorId: string;
  placeOwnerId: string;
  visitedAt: number;
  verdict: Verdict;
  /** When `verdict` was first shared. Editing only the text is not new activity. */
  verdictSharedAt: number;
  sequence: number;
}

export interface NoteInputs {
  visit: Visit | null;
  /** `title` is null for a deleted place. */
  place: { ownerId: string; title: string | null } | null;
  author: Author | null;
  isAuthorBlocked: boolean;
  decision: ModerationDecision | null;
  previous: NoteMarker | null;
  /** The highest `sequence` assigned on the place, from `noteCounters/{placeId}`. */
  lastSequence: number;
}

export interface NoteDocuments {
  marker: NoteMarker | null;
  note: StoredNote | null;
  activity: DocumentData | null;
}

export function getNotePath(placeId: string, authorId: string): string {
  return `${getNotesPath(placeId)}/${authorId}`;
}

function formatUtcMonth(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM'.length);
}

export function deriveNoteDocuments(inputs: NoteInputs): NoteDocuments {
  const { visit, place, author, previous } = inputs;
  if (!visit?.verdict || !place?.title || !author) return { marker: null, note: null, activity: null };

  const { ownerId: authorId, placeId, verdict, visitedAt } = visit;
  const sequence = previous?.visitedAt === visitedAt ? previous.sequence : inputs.lastSequence + 1;
  const verdictSharedAt = previous?.verdict === verdict ? previous.verdictSharedAt : visitedAt;
  const marker = { authorId, placeOwnerId: place.ownerId, visitedAt, verdict, verdictSharedAt, sequence };
  if (!author.summary || inputs.isAuthorBlocked || inputs.decision?.isHiddenByModerator) {
    return { marker, note: null, activity: null };
  }

  const note = {
    authorId,
    author: author.summary,
    verdict,
    note: visit.note,
    month: formatUtcMonth(visitedAt),
    sequence,
  };
  const activity = {
    type: 'visit',
    actorId: authorId,
    actor: author.summary,
    placeId,
    placeTitle: place.title,
    verdict,
    createdAt: Timestamp.fromMillis(verdictSharedAt),
  };
  return { marker, note, activity: authorId === place.ownerId ? null : activity };
}

export function deriveVisitSummary(latestNote: StoredNote | undefined): VisitSummary | null {
  return latestNote ? { verdict: latestNote.verdict, month: latestNote.month } : null;
}

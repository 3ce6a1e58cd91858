import type { Page } from '@domain/page';
import { type Feedback, feedbackSchema } from '@domain/schemas/feedback';
import {
  type ModerationCase,
  moderationCaseSchema,
  type ModerationLogEntry,
  moderationLogEntrySchema,
} from '@domain/schemas/moderation';
import type { FirebaseClients } from '../contracts/services';
import { fetchPage, type Subscribe, watchFirstPage } from '../firebase/reads';
import { queryFeedback, queryModerationCases, queryModerationLog } from '../queries/moderation-queries';

/** Later cases move into the queue as earlier ones are closed. */
const QUEUE_LENGTH = 100;

export function watchModerationCases({ firestore }: FirebaseClients): Subscribe<Page<ModerationCase>> {
  return watchFirstPage(queryModerationCases(firestore), moderationCaseSchema, QUEUE_LENGTH);
}

export function fetchModerationLog({ firestore }: FirebaseClients): Promise<Page<ModerationLogEntry>> {
  return fetchPage(queryModerationLog(firestore), moderationLogEntrySchema);
}

export function fetchFeedback({ firestore }: FirebaseClients): Promise<Page<Feedback>> {
  return fetchPage(queryFeedback(firestore), feedbackSchema);
}

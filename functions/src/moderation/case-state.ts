import { AUTO_HIDE_REPORT_COUNT } from '@domain/limits';
import { timestampSchema } from '@domain/schemas/fields';
import { type ModerationCase, reportReasonSchema, type Target } from '@domain/schemas/moderation';
import { type DocumentData, FieldValue } from 'firebase-admin/firestore';
import { isEqual, omit, orderBy } from 'lodash-es';
import { z } from 'zod';
import { computeHash } from '../lib/hash';
import type { ModerationDecision } from './decision';
import type { ModerationSubject } from './subject';
import { containsSuspectWord } from './word-filter';

const MAX_LISTED_REPORTS = 10;

export const storedReportSchema = z.object({
  reporterId: z.string(),
  reason: reportReasonSchema,
  note: z.string(),
  createdAt: timestampSchema,
});
export type StoredReport = z.output<typeof storedReportSchema>;

export type CaseContent = Omit<ModerationCase, 'id' | 'updatedAt'>;

export interface CaseInputs {
  target: Target;
  subject: ModerationSubject | null;
  openReports: StoredReport[];
  decision: ModerationDecision | null;
}

/** Returns null when the target needs no review. */
export function deriveCaseContent({ target, subject, openReports, decision }: CaseInputs): CaseContent | null {
  if (!subject) return null;
  const { authoredText, ...description } = subject;
  const isFlaggedByFilter =
    containsSuspectWord(authoredText) && computeHash(authoredText) !== decision?.reviewedTextHash;
  if (openReports.length === 0 && !isFlaggedByFilter) return null;

  const reporterIds = new Set(openReports.map((report) => report.reporterId));
  reporterIds.delete(subject.ownerId);
  const latestReports = orderBy(openReports, 'createdAt', 'desc').slice(0, MAX_LISTED_REPORTS);
  return {
    ...target,
    ...description,
    reportCount: openReports.length,
    reports: latestReports.map(({ reason, note }) => ({ reason, note })),
    isAutoHidden: target.targetType === 'place' && reporterIds.size >= AUTO_HIDE_REPORT_COUNT,
    isFlaggedByFilter,
  };
}

/** `updatedAt` advances only when `content` differs from the `stored` case. */
export function createCaseDocument(content: CaseContent | null, stored: DocumentData | null): DocumentData | null {
  if (!content) return null;
  return isEqual(content, omit(stored, 'updatedAt')) ? stored : { ...content, updatedAt: FieldValue.serverTimestamp() };
}

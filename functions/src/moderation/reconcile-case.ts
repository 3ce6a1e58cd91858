import type { Target } from '@domain/schemas/moderation';
import type { Context } from '../context';
import { getServerData, readDocuments } from '../lib/collections';
import { reconcileDocuments } from '../lib/reconcile';
import { createCaseDocument, deriveCaseContent, storedReportSchema } from './case-state';
import { readSubject } from './subject';
import { getTargetKey, queryOpenReports } from './target';

/** Creates, updates or deletes the entry of `target` in the moderation queue. */
export async function reconcileCase(context: Context, target: Target): Promise<void> {
  const targetKey = getTargetKey(target);
  await reconcileDocuments(context, async (plan) => {
    const [caseSnapshot, decisionSnapshot] = await readDocuments(
      context,
      ['moderationCases', targetKey],
      ['moderationDecisions', targetKey],
    );
    const [subject, reports] = await Promise.all([
      readSubject(context, target),
      queryOpenReports(context, target).get(),
    ]);
    const openReports = reports.docs.map((report) => storedReportSchema.parse(report.data()));
    const content = deriveCaseContent({ target, subject, openReports, decision: getServerData(decisionSnapshot) });
    plan.replaceDocument(caseSnapshot, createCaseDocument(content, getServerData(caseSnapshot)));
  });
}

import { joinIds } from '@domain/documents';
import type { Target } from '@domain/schemas/moderation';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getCollection } from '../lib/collections';

/** The id of a target's documents in `moderationCases` and `moderationDecisions`. */
export function getTargetKey({ targetType, targetId }: Target): string {
  return joinIds(targetType, targetId);
}

export function queryByTarget(context: Context, name: 'reports' | 'moderationLog', target: Target): Query {
  return getCollection(context, name)
    .where('targetType', '==', target.targetType)
    .where('targetId', '==', target.targetId);
}

export function queryOpenReports(context: Context, target: Target): Query {
  return queryByTarget(context, 'reports', target).where('status', '==', 'open');
}

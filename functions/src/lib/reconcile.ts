import { GrpcStatus } from 'firebase-admin/firestore';
import { get, random } from 'lodash-es';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { WritePlan } from './write-plan';

const MAX_ATTEMPTS = 100;
const MAX_BACKOFF_MS = 5000;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Repeats `writeDifferences`, which returns the paths that it wrote, until a run writes nothing. That last run
 * detects a write that was derived from a source which changed meanwhile. Returns the paths of all runs.
 */
export async function repeatUntilStable(writeDifferences: () => Promise<string[]>): Promise<string[]> {
  const allWrittenPaths: string[] = [];
  let lastConflict: unknown;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const startedAt = performance.now();
    try {
      const writtenPaths = await writeDifferences();
      if (writtenPaths.length === 0) return allWrittenPaths;
      allWrittenPaths.push(...writtenPaths);
    } catch (error) {
      if (!CONFLICT_CODES.includes(get(error, 'code'))) throw error;
      lastConflict = error;
      // Attempts conflict while they overlap, so the backoff scales with the duration of an attempt.
      const backoffMs = (performance.now() - startedAt) * 2 ** (attempt + 1);
      await sleep(random(Math.min(backoffMs, MAX_BACKOFF_MS)));
    }
  }
  throw new Error(`Documents still differ after ${MAX_ATTEMPTS} attempts.`, { cause: lastConflict });
}

/** Commits what `planWrites` derives from fresh reads, until it plans no write. Returns the paths written. */
export function reconcileDocuments(
  context: Context,
  planWrites: (plan: WritePlan) => Promise<void>,
): Promise<string[]> {
  return repeatUntilStable(async () => {
    const plan = new WritePlan(context.firestore);
    await planWrites(plan);
    return plan.commit();
  });
}

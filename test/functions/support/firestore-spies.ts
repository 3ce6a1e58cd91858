import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { sumBy } from 'lodash-es';

/** Counts the documents that `operation` reads and writes, as Firestore bills them. */
export async function measureCost(operation: () => Promise<unknown>) {
  const getAll = jest.spyOn(Firestore.prototype, 'getAll');
  const query = jest.spyOn(Query.prototype, 'get');
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');
  try {
    await operation();
    const documents = (await Promise.all(getAll.mock.results.map(({ value }) => value))).flat();
    const queryResults = await Promise.all(query.mock.results.map(({ value }) => value));
    const writes = (await Promise.all(commit.mock.results.map(({ value }) => value))).flat();
    return {
      readCount: documents.length + sumBy(queryResults, (result) => Math.max(1, result.size)),
      writeCount: writes.length,
    };
  } finally {
    jest.restoreAllMocks();
  }
}

/** Simulates a crash: every commit after the first `commitCount` fails. Returns true when that stopped `operation`. */
export async function interruptAfterCommits(commitCount: number, operation: () => Promise<unknown>): Promise<boolean> {
  const interruption = new Error('The test interrupted the operation.');
  const { commit } = WriteBatch.prototype;
  let remainingCount = commitCount;
  const spy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function (this: WriteBatch) {
    return remainingCount-- > 0 ? commit.call(this) : Promise.reject(interruption);
  });
  try {
    await operation();
    return false;
  } catch (error) {
    if (error !== interruption) throw error;
    return true;
  } finally {
    spy.mockRestore();
  }
}

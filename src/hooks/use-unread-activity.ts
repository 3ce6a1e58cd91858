import { useStore } from 'zustand';
import { useRecord } from './use-records';
import { useScope } from './use-scope';

export function useHasUnreadActivity(): boolean {
  const { profile, readMarks, userId } = useScope();
  // A banned account cannot write its read mark.
  const latestActivityAt = useStore(profile, (state) => (state.user?.banned ? 0 : state.latestActivityAt));
  return latestActivityAt > (useRecord(readMarks, userId)?.activityReadAt ?? 0);
}

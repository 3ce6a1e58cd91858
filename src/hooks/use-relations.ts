import { useMemo } from 'react';
import { useRecords } from './use-records';
import { useScope } from './use-scope';

export function useBlockedIds(): Set<string> {
  const blocks = useRecords(useScope().blocks);
  return useMemo(() => new Set(blocks.map((block) => block.blockedId)), [blocks]);
}

export function useFollowedIds(): Set<string> {
  const follows = useRecords(useScope().follows);
  return useMemo(() => new Set(follows.map((follow) => follow.followeeId)), [follows]);
}

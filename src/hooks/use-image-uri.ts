import { isLocalPath } from '@domain/drafts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRecord } from './use-records';
import { useScope } from './use-scope';

/** Resolves a URL or a file store path for display, preferring a copy on the device. Null while it is resolving. */
export function useImageUri(source: string): string | null {
  const { covers, services, userId } = useScope();
  const coverPath = useRecord(covers, source);
  const path = isLocalPath(source) ? source : coverPath;
  const { data: localUri, isLoading } = useQuery({
    queryKey: [userId, 'file', path],
    queryFn: path ? () => services.fileStore.getUri(path) : skipToken,
    staleTime: Infinity,
  });
  return localUri ?? (isLoading || isLocalPath(source) ? null : source);
}

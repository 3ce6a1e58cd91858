import type { CachedDocument } from '@/hooks/use-cached-document';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ErrorState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { SkeletonCard } from '../ui/skeleton';

/** Shown until the document of a screen has arrived. */
export function LoadingScreen({ error, retry }: Omit<CachedDocument<unknown>, 'value'>): ReactNode {
  return (
    <Screen title={null}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <View px="$md">
          <SkeletonCard />
        </View>
      )}
    </Screen>
  );
}

import { openTab } from '@/lib/navigation';
import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function UnavailableScreen(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  return (
    <Screen title={null}>
      <EmptyState {...props} action={{ label: 'Go to the map', onPress: () => openTab('/') }} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <UnavailableScreen
      icon="compass"
      title="This lane leads nowhere"
      message="The link may be mistyped or out of date."
    />
  );
}

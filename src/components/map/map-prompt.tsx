import { useAccountAction } from '@/hooks/use-account-action';
import { useHasLasted } from '@/hooks/use-has-lasted';
import type { MapContent } from '@/hooks/use-map-items';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import { EMPTY_MAP_FILTER, isFilterActive } from '@/store/account/map-selection';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/button';
import { Frost } from '../ui/frost';
import { Text } from '../ui/text';

const LOADING_MESSAGE_DELAY_MS = 700;

function Prompt({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <Frost
      role="status"
      flexDirection="row"
      items="center"
      gap="$md"
      rounded="$xl"
      p="$sm"
      pl="$lg"
      minH="$touch"
      maxW="100%"
    >
      <Text variant="label" shrink={1} pr={children ? 0 : '$sm'}>
        {message}
      </Text>
      {children}
    </Frost>
  );
}

/** Says why the map shows no places, or not all of them, and offers the next step. */
export function MapPrompt({ content, hasMarkers }: { content: MapContent; hasMarkers: boolean }): ReactNode {
  const { mapSelection } = useScope();
  const isOnline = useIsOnline();
  const isFiltered = useStore(mapSelection, (state) => isFilterActive(state.filter));
  const isLoadingSlowly = useHasLasted(isOnline && !content.isComplete, LOADING_MESSAGE_DELAY_MS);
  const runAccountAction = useAccountAction();

  if (content.retry) {
    return (
      <Prompt message="The places didn’t load">
        <Button isCompact label="Retry" onPress={content.retry} />
      </Prompt>
    );
  }
  if (isLoadingSlowly) return <Prompt message="Looking for places…" />;
  if (content.isTruncated) return <Prompt message="Zoom in to see all their places" />;
  if (hasMarkers || (isOnline && !content.isComplete)) return null;
  if (isFiltered) {
    return (
      <Prompt message="Nothing here matches">
        <Button isCompact label="Clear filters" onPress={() => mapSelection.setState({ filter: EMPTY_MAP_FILTER })} />
      </Prompt>
    );
  }
  if (!content.isComplete) return <Prompt message="This area isn’t on your phone" />;
  return (
    <Prompt message="Be the first to add a gem here">
      <Button
        isCompact
        icon="plus"
        label="Add"
        aria-label="Add a place"
        onPress={() => runAccountAction({ kind: 'navigate', path: '/add' })}
      />
    </Prompt>
  );
}

import { TEXT_LIMITS } from '@domain/limits';
import { getSearchQueryStatus } from '@domain/search/ranking';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';

const { min, max } = TEXT_LIMITS.searchQuery;

/** Shows `children` for a searchable `text`, and otherwise says what to type. */
export function QueryHint({ text, children }: { text: string; children: ReactNode }): ReactNode {
  switch (getSearchQueryStatus(text)) {
    case 'too_short':
      return (
        <EmptyState
          icon="search"
          title="Type a name"
          message={`Results appear from ${min} letters. Accents don’t matter.`}
        />
      );
    case 'too_long':
      return (
        <EmptyState icon="search-x" title="That’s too long to search" message={`Use at most ${max} characters.`} />
      );
    case 'valid':
      return children;
  }
}

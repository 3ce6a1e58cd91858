import { useDebounceEffect } from 'ahooks';
import { useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `query` follows `text` after a pause in typing. `isSettling` is true until it has. */
export function useSearchQuery(text: string): { query: string; isSettling: boolean } {
  const trimmedText = text.trim();
  const [query, setQuery] = useState('');
  useDebounceEffect(() => setQuery(trimmedText), [trimmedText], { wait: TYPING_PAUSE_MS });
  return { query, isSettling: query !== trimmedText };
}

import { type Walk, walkSchema } from '@domain/schemas/saved';
import { foldText } from '@domain/text/fold';
import { uniqBy } from 'lodash-es';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createStoredState } from '../core/stored-state';
import { createTableStore, type TableStore } from '../core/table-store';
import type { ScopeContext } from './scope-context';

const MAX_RECENT_SEARCHES = 8;

const recentSearchesSchema = z.object({ queries: z.array(z.string()) });

const feedbackDraftSchema = z.object({
  /** Set at the first attempt to send and cleared by an edit, so that a retry stores no second record. */
  id: z.string().nullable(),
  text: z.string(),
  screenshot: z.object({ path: z.string(), url: z.string().nullable() }).nullable(),
});
export type FeedbackDraft = z.output<typeof feedbackDraftSchema>;

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = { id: null, text: '', screenshot: null };

/** Account data that never leaves the device. */
export interface LocalState {
  recentSearches: StoreApi<z.output<typeof recentSearchesSchema>>;
  feedbackDraft: StoreApi<FeedbackDraft>;
  /** By collection id. */
  walks: TableStore<Walk>;
}

export function createLocalState({ storage }: ScopeContext): LocalState {
  return {
    recentSearches: createStoredState(storage, 'recentSearches', recentSearchesSchema, { queries: [] }),
    feedbackDraft: createStoredState(storage, 'feedbackDraft', feedbackDraftSchema, EMPTY_FEEDBACK_DRAFT),
    walks: createTableStore(storage, 'walks', walkSchema),
  };
}

export function rememberSearch(recentSearches: LocalState['recentSearches'], text: string): void {
  recentSearches.setState(({ queries }) => ({
    queries: uniqBy([text.trim(), ...queries], foldText).slice(0, MAX_RECENT_SEARCHES),
  }));
}

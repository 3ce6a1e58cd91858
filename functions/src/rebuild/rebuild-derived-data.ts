import type { Context } from '../context';
import { rebuildFeeds, rebuildFollows } from './rebuild-follows';
import { rebuildMedia } from './rebuild-media';
import { rebuildMapCells, rebuildPlaces } from './rebuild-places';
import { loadRebuildState } from './rebuild-state';
import { deriveUsers, rebuildUserFields, rebuildUserMarkers } from './rebuild-users';

/**
 * Recomputes all derived data from the source documents, in memory, with the functions that the triggers use.
 * Returns the number of documents that differed. It does not see writes made while it runs, so on a live project
 * repeat it until it returns 0.
 */
export async function rebuildDerivedData(context: Context): Promise<number> {
  const loadedState = await loadRebuildState(context);
  const mediaStates = await rebuildMedia(loadedState);
  const state = { ...loadedState, users: deriveUsers(loadedState, mediaStates) };
  const authors = await rebuildUserMarkers(state);
  const placeMarkers = await rebuildPlaces(state, authors, mediaStates);
  const follows = await rebuildFollows(state, authors);
  await rebuildUserFields(state, placeMarkers, follows);
  await rebuildFeeds(state, placeMarkers, follows);
  await rebuildMapCells(state, placeMarkers);
  return state.writer.writeCount;
}

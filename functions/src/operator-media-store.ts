import type { ServerMediaStore } from '@domain/media-store';

/**
 * The server side of the operator's media store. Replace null with an implementation before a release:
 * with null, no media URL is accepted, so every place is hidden, and removals stay queued.
 */
export const operatorMediaStore: ServerMediaStore | null = null;

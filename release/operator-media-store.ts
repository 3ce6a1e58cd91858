import type { MediaStore } from '@domain/media-store';

/** `getIdToken` returns the user's Firebase ID token, or null for a guest, who can attach a screenshot to feedback. */
export type MediaStoreFactory = (getIdToken: () => Promise<string | null>) => MediaStore;

/** The operator's photo store. `docs/releasing.md` says how to supply it. While it is null, photos are unavailable. */
export const createOperatorMediaStore: MediaStoreFactory | null = null;

import type { MediaStore } from '@domain/media-store';

/** The operator's photo store. `docs/releasing.md` says how to supply it. While it is null, photos are unavailable. */
export const operatorMediaStore: MediaStore | null = null;

export interface UploadedMedia {
  url: string;
  width: number;
  height: number;
}

/** Stores place photos, avatars and feedback screenshots. The operator supplies the implementation. */
export interface MediaStore {
  /** Uploads the JPEG at `localUri` to a new, unguessable URL. Rejects on any failure. */
  upload(localUri: string): Promise<UploadedMedia>;
  /** Removes the file at `url`. Resolves when the file is already absent. */
  remove(url: string): Promise<void>;
}

/** The same store as Cloud Functions see it. */
export interface ServerMediaStore extends Pick<MediaStore, 'remove'> {
  /** True only for the canonical URL of a file in this store, so that one file has exactly one accepted URL. */
  containsUrl(url: string): boolean;
  /** Removes every file that the Firebase user `userId` uploaded. Resolves when there is none. */
  removeUserUploads(userId: string): Promise<void>;
}

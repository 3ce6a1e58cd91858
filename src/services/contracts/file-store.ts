/**
 * Persistent files: draft photos, offline covers and exports.
 * Callers store relative paths such as "accounts/abc/photos/1.jpg", because absolute URIs change when iOS updates the app.
 */
export interface FileStore {
  /** Copies a local URI, or downloads a URL, to `path`. A failure leaves no partial file. */
  saveFile(path: string, sourceUri: string): Promise<void>;
  saveText(path: string, text: string): Promise<void>;
  /** Returns a URI for display or upload that is valid until the app exits, or null when `path` does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Returns the total bytes under `directory`. */
  getDirectorySize(directory: string): Promise<number>;
  /** Resolves when `path` is already absent. */
  removeFile(path: string): Promise<void>;
  removeDirectory(directory: string): Promise<void>;
  /** Hands the file to the user through the system share sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore } from '../contracts/file-store';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The `FileStore` of a phone: the app's document directory, which the system never clears. */
export const documentFileStore: FileStore = {
  async saveFile(path, sourceUri) {
    // Android streams a download into its destination, so an interrupted one must not be at `path`.
    const temporaryFile = new File(Paths.cache, randomUUID());
    if (sourceUri.startsWith('file:')) await new File(sourceUri).copy(temporaryFile);
    else await File.downloadFileAsync(sourceUri, temporaryFile);
    await temporaryFile.move(createParentDirectory(getFile(path)), { overwrite: true });
  },
  async saveText(path, text) {
    createParentDirectory(getFile(path)).write(text);
  },
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async getDirectorySize(path) {
    const directory = getDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  async removeFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async removeDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};

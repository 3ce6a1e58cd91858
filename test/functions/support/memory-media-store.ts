import type { ServerMediaStore } from '@domain/media-store';

export const FOREIGN_URL = 'https://elsewhere.example/photo.jpg';

export class MemoryMediaStore implements ServerMediaStore {
  readonly removedUrls = new Set<string>();
  readonly purgedUserIds = new Set<string>();
  isAvailable = true;

  containsUrl(url: string) {
    return url.startsWith('http://localhost:');
  }

  async remove(url: string) {
    this.assertAvailable();
    this.removedUrls.add(url);
  }

  async removeUserUploads(userId: string) {
    this.assertAvailable();
    this.purgedUserIds.add(userId);
  }

  private assertAvailable() {
    if (!this.isAvailable) throw new Error('The media store is unavailable.');
  }
}

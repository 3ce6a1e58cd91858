import type { ServerMediaStore } from '@domain/media-store';

export const FOREIGN_URL = 'https://elsewhere.example/photo.jpg';

export class MemoryMediaStore implements ServerMediaStore {
  readonly removedUrls = new Set<string>();
  isAvailable = true;

  containsUrl(url: string) {
    return url.startsWith('http://localhost:');
  }

  async remove(url: string) {
    if (!this.isAvailable) throw new Error('The media store is unavailable.');
    this.removedUrls.add(url);
  }
}

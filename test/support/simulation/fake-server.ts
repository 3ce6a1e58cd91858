import type { PlaceImage } from '@domain/schemas/place';
import { FirebaseError } from 'firebase/app';
import type { DocumentData } from 'firebase/firestore';
import { times } from 'lodash-es';

export interface Write {
  path: string;
  /** Merged into the document. Null deletes it. */
  data: DocumentData | null;
}

/** Firestore and the media store in memory, with only those rules and triggers that depend on the order of writes. */
export class FakeServer {
  readonly documents = new Map<string, DocumentData>();
  /** The local path that each existing upload came from, by URL. */
  readonly media = new Map<string, string>();
  /** URLs that a place has used. Cloud Functions remove these, so the app need not. */
  readonly publishedUrls = new Set<string>();
  /** Paths that were written with the credentials of someone other than their owner. */
  readonly foreignWritePaths: string[] = [];
  refusesWrites = false;

  commit(userId: string | undefined, writes: Write[]): void {
    const foreignWrites = writes.filter((write) => this.getOwnerId(write) !== userId);
    this.foreignWritePaths.push(...foreignWrites.map((write) => write.path));
    if (this.refusesWrites || foreignWrites.length > 0 || !writes.every((write) => this.isAllowed(write))) {
      throw new FirebaseError('permission-denied', 'The fake rules refused the write.');
    }
    for (const write of writes) this.applyWrite(write);
  }

  listPaths(prefix: string): string[] {
    return [...this.documents.keys()].filter((path) => path.startsWith(prefix));
  }

  getPublishedPlace(placeId: string): { title: string; photos: PlaceImage[] } | null {
    const place = this.documents.get(`places/${placeId}`);
    if (place?.status !== 'published') return null;
    const photos = times(place.photoCount, (order) => this.documents.get(`photos/${placeId}_${order}`) as PlaceImage);
    return { title: place.title, photos };
  }

  private getOwnerId({ path, data }: Write): string {
    return data?.ownerId ?? this.documents.get(path)?.ownerId ?? path.split(/[/_]/)[1];
  }

  private isAllowed({ path, data }: Write): boolean {
    if (data?.collectionId) return this.documents.has(`collections/${data.collectionId}`);
    return !data?.followeeId || !this.documents.has(path.replace('follows/', 'blocks/'));
  }

  private applyWrite({ path, data }: Write): void {
    if (data?.url) this.publishedUrls.add(data.url).add(data.thumbnailUrl);
    if (data) this.documents.set(path, { ...this.documents.get(path), ...data });
    else this.documents.delete(path);

    if (!data && path.startsWith('collections/')) {
      for (const savePath of this.listPaths(`savedPlaces/${path.split('/')[1]}_`)) this.documents.delete(savePath);
    }
  }
}

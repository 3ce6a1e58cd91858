import { getDefaultCollectionId, joinIds } from '@domain/documents';
import { MAX_PHOTOS } from '@domain/limits';
import type { ReportContent, Target } from '@domain/schemas/moderation';
import { DEFAULT_COLLECTION_NAME } from '@domain/schemas/saved';
import type { VisitContent } from '@domain/schemas/visit';
import { type DocumentData, FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../functions/src/context';
import { type CollectionName, getReference } from '../../functions/src/lib/collections';
import { setRole } from '../../functions/src/users/set-role';
import {
  createEditableFields,
  createId,
  createTestPlace,
  createTestUser,
  type TestPlace,
  type TestUser,
} from './client-documents';

const SERVER_TIME = FieldValue.serverTimestamp();

/** Writes source documents as the app does, but through the Admin SDK, so neither rules nor the daily quota apply. */
export class ClientWriter {
  constructor(private readonly context: Context) {}

  /** Creates the sign-in, the handle, the profile and the default collection. */
  async createUser(overrides: Partial<TestUser> = {}): Promise<TestUser> {
    const user = createTestUser(overrides);
    const { id, email, password, ...profile } = user;
    const collection = { ownerId: id, name: DEFAULT_COLLECTION_NAME, isDefault: true, order: 0 };
    await this.context.auth.createUser({ uid: id, email, password });
    await this.context.firestore
      .batch()
      .create(getReference(this.context, 'handles', user.handle), { userId: id })
      .create(getReference(this.context, 'users', id), {
        ...profile,
        rulesAcceptedAt: SERVER_TIME,
        createdAt: SERVER_TIME,
      })
      .create(getReference(this.context, 'collections', getDefaultCollectionId(id)), collection)
      .commit();
    return user;
  }

  createUsers(userCount: number): Promise<TestUser[]> {
    return Promise.all(Array.from({ length: userCount }, () => this.createUser()));
  }

  async createModerator(overrides: Partial<TestUser> = {}): Promise<TestUser> {
    const user = await this.createUser(overrides);
    await setRole(this.context, user.handle, 'moderator');
    return user;
  }

  async editProfile(userId: string, changes: Partial<Pick<TestUser, 'displayName' | 'bio' | 'avatarUrl'>>) {
    await getReference(this.context, 'users', userId).update(changes);
  }

  async createPlace(ownerId: string, overrides: Partial<TestPlace> = {}): Promise<TestPlace> {
    const place = createTestPlace(ownerId, overrides);
    const data = { ...createEditableFields(place), ownerId, status: 'published', createdAt: SERVER_TIME };
    await this.createPhotoBatch(place)
      .create(getReference(this.context, 'places', place.id), data)
      .commit();
    return place;
  }

  async editPlace(original: TestPlace, changes: Partial<TestPlace>): Promise<TestPlace> {
    const place = { ...original, ...changes };
    await this.createPhotoBatch(place)
      .update(getReference(this.context, 'places', place.id), createEditableFields(place))
      .commit();
    return place;
  }

  async deletePlace(placeId: string) {
    await getReference(this.context, 'places', placeId).update({ status: 'deleted', updatedAt: SERVER_TIME });
  }

  async createCollection(ownerId: string, name = 'Weekend'): Promise<string> {
    const collectionId = joinIds(ownerId, createId());
    await this.setDocument('collections', collectionId, { ownerId, name, isDefault: false, order: 1 });
    return collectionId;
  }

  deleteCollection(collectionId: string) {
    return this.deleteDocument('collections', collectionId);
  }

  savePlace(ownerId: string, placeId: string, collectionId = getDefaultCollectionId(ownerId)) {
    const save = { ownerId, collectionId, placeId, order: 0, savedAt: SERVER_TIME };
    return this.setDocument('savedPlaces', joinIds(collectionId, placeId), save);
  }

  unsavePlace(ownerId: string, placeId: string, collectionId = getDefaultCollectionId(ownerId)) {
    return this.deleteDocument('savedPlaces', joinIds(collectionId, placeId));
  }

  followUser(followerId: string, followeeId: string) {
    const follow = { followerId, followeeId, createdAt: SERVER_TIME };
    return this.setDocument('follows', joinIds(followerId, followeeId), follow);
  }

  unfollowUser(followerId: string, followeeId: string) {
    return this.deleteDocument('follows', joinIds(followerId, followeeId));
  }

  blockUser(ownerId: string, blockedId: string) {
    return this.setDocument('blocks', joinIds(ownerId, blockedId), { ownerId, blockedId, createdAt: SERVER_TIME });
  }

  unblockUser(ownerId: string, blockedId: string) {
    return this.deleteDocument('blocks', joinIds(ownerId, blockedId));
  }

  setVisit(ownerId: string, placeId: string, content: VisitContent) {
    const visit = { ownerId, placeId, ...content, visitedAt: SERVER_TIME };
    return this.setDocument('visits', joinIds(ownerId, placeId), visit);
  }

  deleteVisit(ownerId: string, placeId: string) {
    return this.deleteDocument('visits', joinIds(ownerId, placeId));
  }

  reportTarget(reporterId: string, target: Target, content: ReportContent = { reason: 'spam', note: '' }) {
    const report = { reporterId, ...target, ...content, status: 'open', createdAt: SERVER_TIME };
    return this.setDocument('reports', joinIds(reporterId, target.targetType, target.targetId), report);
  }

  private createPhotoBatch({ id: placeId, ownerId, photos }: TestPlace): WriteBatch {
    const batch = this.context.firestore.batch();
    for (let order = 0; order < MAX_PHOTOS; order++) {
      const reference = getReference(this.context, 'photos', joinIds(placeId, order));
      if (order < photos.length) batch.set(reference, { ...photos[order], ownerId, placeId, order });
      else batch.delete(reference);
    }
    return batch;
  }

  private async setDocument(name: CollectionName, id: string, data: DocumentData) {
    await getReference(this.context, name, id).set(data, { merge: true });
  }

  private async deleteDocument(name: CollectionName, id: string) {
    await getReference(this.context, name, id).delete();
  }
}

import type { ModerationAction, Target } from '@domain/schemas/moderation';
import type { DocumentData } from 'firebase-admin/firestore';
import path from 'node:path';
import { moderateTarget } from '../../../functions/src/moderation/moderate-target';
import { clearDatabase, getAdminContext } from '../../support/admin';
import { ClientWriter } from '../../support/client-writer';
import { MemoryMediaStore } from './memory-media-store';
import { TriggerSimulator } from './trigger-simulator';

/** An emulator project without triggers. Each test file has its own, so that files can run in parallel. */
export class TestProject {
  readonly mediaStore = new MemoryMediaStore();
  readonly context;
  readonly client;
  readonly triggers;

  constructor(projectId: string) {
    this.context = getAdminContext(projectId, this.mediaStore);
    this.client = new ClientWriter(this.context);
    this.triggers = new TriggerSimulator(this.context);
  }

  runTriggers(): Promise<void> {
    return this.triggers.runUntilIdle();
  }

  async readDocument(documentPath: string): Promise<DocumentData | undefined> {
    return (await this.context.firestore.doc(documentPath).get()).data();
  }

  async readCollection(collectionPath: string): Promise<DocumentData[]> {
    const { docs } = await this.context.firestore.collection(collectionPath).get();
    return docs.map((document) => ({ ...document.data(), id: document.id }));
  }

  /** Applies `action` as a new moderator, and runs the triggers. */
  async moderateTarget(target: Target, action: ModerationAction): Promise<void> {
    const moderator = await this.client.createModerator();
    await moderateTarget(this.context, moderator.id, { target, action });
    await this.runTriggers();
  }

  /** Reports `target` as `reporterCount` new users, and runs the triggers. */
  async reportTarget(target: Target, reporterCount: number): Promise<void> {
    for (const reporter of await this.client.createUsers(reporterCount))
      await this.client.reportTarget(reporter.id, target);
    await this.runTriggers();
  }
}

export async function createEmptyProject(): Promise<TestProject> {
  const projectId = `demo-${path.basename(expect.getState().testPath!, '.test.ts')}`;
  await clearDatabase(projectId);
  return new TestProject(projectId);
}

/** An empty project with two users and one published place of `owner`, after their triggers have run. */
export async function createProjectWithPlace() {
  const project = await createEmptyProject();
  const [owner, visitor] = await project.client.createUsers(2);
  const place = await project.client.createPlace(owner.id);
  await project.runTriggers();
  const placeTarget: Target = { targetType: 'place', targetId: place.id };
  const paths = { placePath: `places/${place.id}`, ownerPath: `users/${owner.id}` };
  return { project, client: project.client, owner, visitor, place, placeTarget, ...paths };
}

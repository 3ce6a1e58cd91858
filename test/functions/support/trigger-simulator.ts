import fc from 'fast-check';
import { chunk } from 'lodash-es';
import type { Context } from '../../../functions/src/context';
import { DOCUMENT_HANDLERS, type TriggerCollectionName } from '../../../functions/src/document-handlers';

/** The longest chain of handlers that trigger each other is shorter, so more rounds mean a loop. */
const MAX_ROUNDS = 10;
const CONCURRENT_EVENT_COUNT = 6;

/** Delivers document events in a project without triggers. An event is the path of a document that was written. */
export class TriggerSimulator {
  private versions = new Map<string, string>();

  constructor(private readonly context: Context) {}

  /** Returns the events since the previous call. */
  async collectEvents(): Promise<string[]> {
    const queries = Object.keys(DOCUMENT_HANDLERS).map((name) =>
      this.context.firestore.collection(name).select().get(),
    );
    const documents = (await Promise.all(queries)).flatMap((result) => result.docs);
    const previous = this.versions;
    this.versions = new Map(documents.map((document) => [document.ref.path, document.updateTime.valueOf()]));
    const paths = new Set([...this.versions.keys(), ...previous.keys()]);
    return [...paths].filter((path) => this.versions.get(path) !== previous.get(path));
  }

  deliverEvent(path: string): Promise<void> {
    const [name, documentId] = path.split('/');
    return DOCUMENT_HANDLERS[name as TriggerCollectionName](this.context, documentId);
  }

  /** Delivers each event twice, in an order that `seed` decides, several at a time. */
  async deliverShuffled(events: string[], seed: number): Promise<void> {
    const repeated = [...events, ...events];
    const [shuffled] = fc.sample(fc.shuffledSubarray(repeated, { minLength: repeated.length }), { seed, numRuns: 1 });
    for (const paths of chunk(shuffled, CONCURRENT_EVENT_COUNT)) await this.deliverConcurrently(paths);
  }

  async deliverConcurrently(events: string[]): Promise<void> {
    await Promise.all(events.map((path) => this.deliverEvent(path)));
  }

  async deliverInOrder(events: string[]): Promise<void> {
    for (const path of events) await this.deliverEvent(path);
  }

  /** Delivers events, including those of the handlers' own writes, until there are none. */
  async runUntilIdle(deliverEvents = (events: string[]) => this.deliverInOrder(events)): Promise<void> {
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const events = await this.collectEvents();
      if (events.length === 0) return;
      await deliverEvents(events);
    }
    throw new Error(`Handlers still write after ${MAX_ROUNDS} rounds.`);
  }
}

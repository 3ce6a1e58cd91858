import { type FailureCode, failureCodeSchema } from '@/services/failure';
import { isPlaceOperation, type OperationOf } from '@/services/outbox/operation';
import { createDraftValues } from '@domain/drafts';
import { draftValuesSchema, type PlaceSubmission } from '@domain/schemas/draft';
import { z } from 'zod';
import { createTableStore, type ReadableTable } from '../core/table-store';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outbox-entry';
import type { PhotoUploads } from './photo-uploads';
import type { ScopeContext } from './scope-context';

const draftSchema = z.object({
  /** The id of the place. */
  id: z.string(),
  /** False for an edit of a published place. */
  isNew: z.boolean(),
  /** True when the draft came back from the outbox, so an earlier version may have reached the server. */
  wasSubmitted: z.boolean(),
  values: draftValuesSchema,
  failureCode: failureCodeSchema.nullable(),
  updatedAt: z.number(),
});
export type Draft = z.output<typeof draftSchema>;

/** Place forms that are not submitted. A submitted one is an outbox entry instead, and returns here when refused. */
export interface Drafts extends ReadableTable<Draft> {
  saveDraft(draft: Pick<Draft, 'id' | 'isNew' | 'values'>): void;
  submitDraft(draft: Pick<Draft, 'id' | 'isNew'>, submission: PlaceSubmission): void;
  /** Turns the unsent submission of `placeId`, if any, back into a draft. */
  withdrawSubmission(placeId: string): void;
  discardDraft(placeId: string): void;
}

export function createDrafts({ storage }: ScopeContext, outbox: Outbox, uploads: PhotoUploads): Drafts {
  const table = createTableStore(storage, 'drafts', draftSchema);

  function listSubmissions(placeId: string): OutboxEntry[] {
    return outbox.list().filter(({ operation }) => operation.kind === 'place' && operation.id === placeId);
  }

  function restoreDraft({ id, isNew, submission }: OperationOf<'place'>, failureCode: FailureCode | null): void {
    // An existing draft was typed after the submission, so its values win.
    const values = table.get(id)?.values ?? createDraftValues(submission);
    table.set(id, { id, isNew, wasSubmitted: true, values, failureCode, updatedAt: Date.now() });
  }

  outbox.addListener((event) => {
    const { operation, sequence } = event.entry;
    if (!isPlaceOperation(operation)) return;
    if (event.type === 'refused' && operation.kind === 'place') restoreDraft(operation, event.failure.code);
    const areFilesInUse =
      table.get(operation.id) || listSubmissions(operation.id).some((entry) => entry.sequence !== sequence);
    if (event.type === 'sent' && !areFilesInUse) {
      void uploads.releaseFiles(operation.id, operation.kind === 'place' ? operation.submission : null);
    }
  });

  return {
    get: table.get,
    list: table.list,
    subscribe: table.subscribe,
    saveDraft({ id, isNew, values }) {
      table.set(id, {
        wasSubmitted: false,
        failureCode: null,
        ...table.get(id),
        id,
        isNew,
        values,
        updatedAt: Date.now(),
      });
    },
    submitDraft({ id, isNew }, submission) {
      outbox.enqueue({ kind: 'place', id, isNew, submission }, submission.content.title);
      table.remove(id);
    },
    withdrawSubmission(placeId) {
      for (const entry of listSubmissions(placeId).reverse()) {
        if (entry.operation.kind === 'place') restoreDraft(entry.operation, null);
        outbox.cancel(entry);
      }
    },
    discardDraft(placeId) {
      const draft = table.get(placeId);
      if (!draft) return;
      if (draft.isNew && draft.wasSubmitted) outbox.enqueue({ kind: 'placeDeletion', id: placeId }, draft.values.title);
      table.remove(placeId);
      // The photos of a submission may be in use: on the server, or by its outbox entry.
      if (!draft.wasSubmitted && listSubmissions(placeId).length === 0 && !uploads.get(placeId)) {
        void uploads.releaseFiles(placeId, null);
      }
    },
  };
}

import { type FailureCode, failureCodeSchema } from '@/services/failure';
import type { Operation, OperationOf } from '@/services/outbox/operation';
import { createDraftValues, matchesSubmission } from '@domain/drafts';
import { draftValuesSchema, type PlaceSubmission } from '@domain/schemas/draft';
import { z } from 'zod';
import { createTableStore, pickReadable, type ReadableTable } from '../core/table-store';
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

type SubmissionEntry = OutboxEntry & { operation: OperationOf<'place'> };

/** Place forms that are not submitted. A submitted one is an outbox entry instead, and returns here when refused. */
export interface Drafts extends ReadableTable<Draft> {
  saveDraft(draft: Pick<Draft, 'id' | 'isNew' | 'values'>): void;
  submitDraft(draft: Pick<Draft, 'id' | 'isNew'>, submission: PlaceSubmission): void;
  /** Turns the unsent submission of `placeId`, if any, back into a draft. */
  withdrawSubmission(placeId: string): void;
  discardDraft(placeId: string): void;
}

function isSupersededBy(draft: Draft, operation: Operation): boolean {
  if (operation.kind === 'place') return matchesSubmission(draft.values, operation.submission);
  return operation.kind === 'placeDeletion';
}

export function createDrafts({ storage }: ScopeContext, outbox: Outbox, uploads: PhotoUploads): Drafts {
  const table = createTableStore(storage, 'drafts', draftSchema);

  function listSubmissions(placeId: string): SubmissionEntry[] {
    return outbox
      .list()
      .filter((entry): entry is SubmissionEntry => entry.operation.kind === 'place' && entry.operation.id === placeId);
  }

  /** A form reads `isNew` once, when it opens, so the stored records take precedence. */
  function isUnpublished({ id, isNew }: Pick<Draft, 'id' | 'isNew'>): boolean {
    return listSubmissions(id).some((entry) => entry.operation.isNew) || (table.get(id)?.isNew ?? isNew);
  }

  function putDraft(draft: Omit<Draft, 'updatedAt'>): void {
    if (!table.get(draft.id)) uploads.trackPlace(draft.id);
    table.set(draft.id, { ...draft, isNew: isUnpublished(draft), updatedAt: Date.now() });
  }

  function restoreDraft({ id, isNew, submission }: OperationOf<'place'>, failureCode: FailureCode | null): void {
    // An existing draft was typed after the submission, so its values win.
    const values = table.get(id)?.values ?? createDraftValues(submission);
    putDraft({ id, isNew, wasSubmitted: true, values, failureCode });
  }

  // A move between this table and the outbox takes two writes, and the app can be killed between them.
  for (const { operation } of outbox.list()) {
    const draft = table.get(operation.id);
    if (draft && isSupersededBy(draft, operation)) table.remove(draft.id);
  }

  outbox.addListener((event) => {
    const { operation, sequence } = event.entry;
    if (operation.kind !== 'place') return;
    const isLatest = listSubmissions(operation.id).at(-1)?.sequence === sequence;
    if (event.type === 'refused' && isLatest) restoreDraft(operation, event.failure.code);
    const draft = table.get(operation.id);
    if (event.type === 'sent' && draft) table.set(draft.id, { ...draft, isNew: false });
  });

  return {
    ...pickReadable(table),
    saveDraft({ id, isNew, values }) {
      putDraft({ wasSubmitted: false, failureCode: null, ...table.get(id), id, isNew, values });
    },
    submitDraft({ id, isNew }, submission) {
      outbox.enqueue({ kind: 'place', id, isNew: isUnpublished({ id, isNew }), submission }, submission.content.title);
      table.remove(id);
    },
    withdrawSubmission(placeId) {
      const entries = listSubmissions(placeId);
      const latestEntry = entries.at(-1);
      if (latestEntry) restoreDraft(latestEntry.operation, null);
      for (const entry of entries) outbox.cancel(entry);
    },
    discardDraft(placeId) {
      const draft = table.get(placeId);
      if (!draft) return;
      if (draft.isNew && draft.wasSubmitted) outbox.enqueue({ kind: 'placeDeletion', id: placeId }, draft.values.title);
      table.remove(placeId);
    },
  };
}

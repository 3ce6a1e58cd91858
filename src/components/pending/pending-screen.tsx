import { useRecords } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { formatTimeAgo } from '@/lib/format';
import type { Draft } from '@/store/account/drafts';
import { placeFormSchema } from '@domain/schemas/draft';
import { orderBy } from 'lodash-es';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { DraftCard } from './draft-card';
import { OutboxEntryCard } from './outbox-entry-card';

function UnsubmittedDraftCard({ draft }: { draft: Draft }): ReactNode {
  const { drafts } = useScope();
  const refusedSubmission = draft.failureCode && placeFormSchema.safeParse(draft.values).data;
  return (
    <DraftCard
      placeId={draft.id}
      values={draft.values}
      status={`${draft.isNew ? 'Draft' : 'Unsaved edit'} · ${formatTimeAgo(draft.updatedAt)}`}
      failureMessage={draft.failureCode && FAILURE_MESSAGES[draft.failureCode]}
      onRetry={refusedSubmission ? () => drafts.submitDraft(draft, refusedSubmission) : null}
    />
  );
}

export function PendingScreen(): ReactNode {
  const scope = useScope();
  const entries = useRecords(scope.outbox).map((entry) => ({ id: String(entry.sequence), entry }));
  const drafts = orderBy(useRecords(scope.drafts), 'updatedAt', 'desc');
  return (
    <Screen title="Drafts and pending changes">
      <List
        source={{ items: [...drafts, ...entries] }}
        renderItem={(item) =>
          'entry' in item ? <OutboxEntryCard entry={item.entry} /> : <UnsubmittedDraftCard draft={item} />
        }
        empty={
          <EmptyState
            icon="circle-check"
            title="Everything is sent"
            message="Drafts, and changes you make offline, wait here."
          />
        }
      />
    </Screen>
  );
}

import { useHasLasted } from '@/hooks/use-has-lasted';
import { useRecords } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { formatCount, joinDetails } from '@/lib/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../ui/row';

/** Online, a change is sent well within this time, and the row must not flash meanwhile. */
const WAITING_DELAY_MS = 1000;

/** A row that leads to drafts and unsent changes, while there are any. */
export function PendingLink(): ReactNode {
  const { drafts, outbox } = useScope();
  const draftCount = useRecords(drafts).length;
  const changeCount = useRecords(outbox).length;
  const areChangesWaiting = useHasLasted(changeCount > 0, WAITING_DELAY_MS);
  const summary = joinDetails([
    draftCount > 0 && formatCount(draftCount, 'draft'),
    areChangesWaiting && `${formatCount(changeCount, 'change')} waiting`,
  ]);
  if (!summary) return null;
  return (
    <RowGroup>
      <Row
        role="link"
        icon="cloud-upload"
        title="Drafts and pending changes"
        description={summary}
        onPress={() => router.navigate('/pending')}
      />
    </RowGroup>
  );
}

import { useRecord } from '@/hooks/use-records';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { formatDayAndTime } from '@/lib/format';
import { describeOperation } from '@/lib/outbox-labels';
import { showInfo } from '@/lib/toast';
import type { OutboxEntry } from '@/store/account/outbox-entry';
import { listPhotoFiles } from '@/store/account/photo-uploads';
import { isLocalPath } from '@domain/drafts';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';
import { Row } from '../ui/row';
import { DraftCard } from './draft-card';

function describeStatus({ failureCode, retryAt }: OutboxEntry, isOnline: boolean): string {
  if (failureCode === 'daily_limit') return `Waits until ${formatDayAndTime(retryAt)}`;
  if (!isOnline) return 'Will be sent when you’re back online';
  return failureCode ? 'Will be tried again soon' : 'Sending…';
}

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { outbox, uploads } = useScope();
  const { operation, failureCode, subject } = entry;
  const uploadedUrls = useRecord(uploads, operation.id);
  const status = describeStatus(entry, useIsOnline());
  const failureMessage = failureCode && FAILURE_MESSAGES[failureCode];
  const retryEntry = failureCode && (() => outbox.retry(entry));

  if (operation.kind === 'place') {
    const { content, photos } = operation.submission;
    const paths = listPhotoFiles(operation.submission).filter(isLocalPath);
    const uploadedCount = paths.filter((path) => uploadedUrls?.[path]).length;
    return (
      <DraftCard
        placeId={operation.id}
        values={{ ...content, photos }}
        status={`Draft · ${status}`}
        failureMessage={failureMessage}
        progress={paths.length > 0 && <ProgressBar label="Photo upload" value={uploadedCount} max={paths.length} />}
        onRetry={retryEntry}
      />
    );
  }

  function discardEntry(): void {
    outbox.cancel(entry);
    showInfo('Change discarded', { label: 'Undo', onPress: () => outbox.enqueue(operation, subject) });
  }

  const title = describeOperation(entry);
  const buttons = (
    <>
      {retryEntry && <IconButton icon="refresh-cw" label={`Retry: ${title}`} onPress={retryEntry} />}
      <IconButton icon="x" iconColor="colorMuted" label={`Discard: ${title}`} onPress={discardEntry} />
    </>
  );
  return (
    <Card>
      <Row icon="clock" title={title} description={failureMessage ?? status} trailing={buttons} />
    </Card>
  );
}

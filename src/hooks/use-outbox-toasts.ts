import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { formatDayAndTime } from '@/lib/format';
import { describeOperation } from '@/lib/outbox-labels';
import { showError, showInfo, showSuccess } from '@/lib/toast';
import type { Outbox } from '@/store/account/outbox';
import type { OutboxEvent } from '@/store/account/outbox-entry';
import { router } from 'expo-router';
import { lowerFirst } from 'lodash-es';
import { useEffect } from 'react';
import { useScope } from './use-scope';

const OPEN_DRAFTS = { label: 'See drafts', onPress: (): void => router.navigate('/pending') };

function showOutboxToast(outbox: Outbox, event: OutboxEvent): void {
  const { entry } = event;
  const { operation, subject } = entry;
  if (event.type === 'refused') {
    const message = `Couldn’t ${lowerFirst(describeOperation(entry))}. ${FAILURE_MESSAGES[event.failure.code]}`;
    return showError(message, operation.kind === 'place' ? OPEN_DRAFTS : undefined);
  }
  if (operation.kind !== 'place') return;
  if (event.type === 'sent') return showSuccess(`“${subject}” is ${operation.isNew ? 'published' : 'updated'}`);

  const { code, retryAt } = event.failure;
  if (entry.failureCode === code) return;
  if (retryAt) {
    showInfo(
      `${FAILURE_MESSAGES[code]} “${subject}” waits as a draft until ${formatDayAndTime(retryAt)}.`,
      OPEN_DRAFTS,
    );
  } else if (code === 'upload_failed') {
    showError(`${FAILURE_MESSAGES[code]} “${subject}” is kept as a draft.`, {
      label: 'Retry',
      onPress: () => outbox.retry(entry),
    });
  }
}

export function useOutboxToasts(): void {
  const { outbox } = useScope();
  useEffect(() => outbox.addListener((event) => showOutboxToast(outbox, event)), [outbox]);
}

import { showFailure, showSuccess } from '@/lib/toast';
import { watchModerationCases } from '@/services/api/moderation';
import { Failure } from '@/services/failure';
import { callFunction } from '@/services/firebase/callables';
import { assertOnline, subscribeWithRetry } from '@/store/core/connectivity';
import type { ModerationAction, ModerationCase, Target } from '@domain/schemas/moderation';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PagedList } from './use-paged-query';
import { useIsOnline, useScope } from './use-scope';

export const MODERATION_LOG_KEY = 'moderation-log';

export const ACTION_RESULT_LABELS: Record<ModerationAction, string> = {
  hide: 'Hidden',
  dismiss: 'Dismissed',
  ban: 'Banned',
  restore: 'Restored',
  unban: 'Unbanned',
};

/** The live queue. It holds other people's reports, so it is not stored on the device. */
export function useModerationCases(): Pick<PagedList<ModerationCase>, 'items' | 'isLoading' | 'error'> {
  const { services, connectivity } = useScope();
  const isOnline = useIsOnline();
  const [cases, setCases] = useState<ModerationCase[] | null>(null);
  useEffect(
    () => subscribeWithRetry(connectivity, watchModerationCases(services.firebase), (page) => setCases(page.items)),
    [connectivity, services],
  );
  return {
    items: cases ?? [],
    isLoading: !cases && isOnline,
    error: !cases && !isOnline ? new Failure('offline') : null,
  };
}

export function useModerationAction({ targetType, targetId }: Target): {
  runAction(action: ModerationAction): void;
  isRunning: boolean;
} {
  const { services, connectivity, userId } = useScope();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn(action: ModerationAction) {
      assertOnline(connectivity);
      return callFunction(services.firebase, 'moderateTarget', { target: { targetType, targetId }, action });
    },
    onSuccess(_, action) {
      showSuccess(ACTION_RESULT_LABELS[action]);
      return queryClient.invalidateQueries({ queryKey: [userId, MODERATION_LOG_KEY] });
    },
    onError: showFailure,
  });
  return { runAction: mutate, isRunning: isPending };
}

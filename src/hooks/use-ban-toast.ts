import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { showError } from '@/lib/toast';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useScope } from './use-scope';

/** Tells a banned user so at the moment of the ban, and at each start. */
export function useBanToast(): void {
  const isBanned = useStore(useScope().profile, (state) => state.user?.banned);
  useEffect(() => {
    if (isBanned) showError(FAILURE_MESSAGES.banned);
  }, [isBanned]);
}

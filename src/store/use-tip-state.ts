import { deviceStorage } from '@/services/storage/mmkv';
import { z } from 'zod';
import { createStoredState } from './core/stored-state';

const tipStateSchema = z.object({
  /** The tip shown on the latest visit to the map. */
  lastTipIndex: z.int(),
  /** Null while that tip is not dismissed. */
  dismissedAt: z.number().nullable(),
});

export const useTipState = createStoredState(deviceStorage, 'tips', tipStateSchema, {
  lastTipIndex: -1,
  dismissedAt: null,
});

export function advanceTip(): void {
  useTipState.setState(({ lastTipIndex }) => ({ lastTipIndex: lastTipIndex + 1, dismissedAt: null }));
}

export function dismissTip(): void {
  useTipState.setState({ dismissedAt: Date.now() });
}

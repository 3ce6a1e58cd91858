import { deviceStorage } from '@/services/storage/mmkv';
import { z } from 'zod';
import { createStoredState } from './core/stored-state';

/** The screen that has the camera or photo picker open. Stored, because Android can kill the app behind them. */
export const useOpenPicker = createStoredState(
  deviceStorage,
  'openPicker',
  z.object({ pathname: z.string().nullable() }),
  { pathname: null },
);

export function setOpenPicker(pathname: string | null): void {
  useOpenPicker.setState({ pathname });
}

export function getOpenPicker(): string | null {
  return useOpenPicker.getState().pathname;
}

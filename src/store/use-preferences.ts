import { MAP_LAYERS } from '@/services/contracts/map-view';
import { deviceStorage } from '@/services/storage/mmkv';
import { cameraSchema, latLngSchema } from '@domain/schemas/fields';
import { z } from 'zod';
import { createStoredState } from './core/stored-state';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  mapLayer: z.enum(MAP_LAYERS),
  hasFinishedOnboarding: z.boolean(),
  /** The city picked in onboarding in place of a position. */
  chosenCity: latLngSchema.nullable(),
  lastCamera: cameraSchema.nullable(),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** Settings of the device, shared by all accounts on it. */
export const usePreferences = createStoredState(deviceStorage, 'preferences', preferencesSchema, {
  appearance: 'system',
  mapLayer: 'map',
  hasFinishedOnboarding: false,
  chosenCity: null,
  lastCamera: null,
});

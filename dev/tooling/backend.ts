import { rmSync } from 'node:fs';
import path from 'node:path';
import { startDevServer } from '../server/dev-server';
import type { AddCleanup } from './command';
import { startEmulators } from './emulators';
import { BUILD_DIRECTORY, configureEnvironment } from './environment';

export function getTemporaryMediaDirectory(portOffset: number): string {
  return path.join(BUILD_DIRECTORY, `media-${portOffset}`);
}

/** Starts empty emulators and a dev server whose data is discarded. */
export async function startTemporaryBackend(portOffset: number, addCleanup: AddCleanup): Promise<void> {
  configureEnvironment(portOffset);
  await startEmulators({ portOffset }, addCleanup);
  const mediaDirectory = getTemporaryMediaDirectory(portOffset);
  rmSync(mediaDirectory, { recursive: true, force: true });
  await startDevServer({ portOffset, mediaDirectory }, addCleanup);
}

import { rmSync } from 'node:fs';
import path from 'node:path';
import { getPorts } from '../ports';
import { loadSampleData } from '../sample-data/load-sample-data';
import { startDevServer } from '../server/dev-server';
import type { AddCleanup } from './command';
import { startEmulators } from './emulators';
import { BUILD_DIRECTORY, configureEnvironment } from './environment';
import { exportWebApp, serveWebExport } from './web-export';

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

/** Loads the sample data into a temporary backend, and serves a fresh export of the app. */
export async function serveSampleWorld(portOffset: number, addCleanup: AddCleanup): Promise<void> {
  const devServerOrigin = `http://localhost:${getPorts(portOffset).devServer}`;
  await Promise.all([
    loadSampleData({ mediaDirectory: getTemporaryMediaDirectory(portOffset), devServerOrigin }),
    exportWebApp(portOffset),
  ]);
  await serveWebExport(portOffset, addCleanup);
}

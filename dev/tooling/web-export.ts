import execa from 'execa';
import express from 'express';
import path from 'node:path';
import { getPorts } from '../ports';
import type { AddCleanup } from './command';
import { BUILD_DIRECTORY, DEV_DIRECTORY } from './environment';
import { startHttpServer } from './http-server';

function getExportDirectory(portOffset: number): string {
  return path.join(BUILD_DIRECTORY, `web-${portOffset}`);
}

/** Builds the dev entry for the browser in production mode. */
export async function exportWebApp(portOffset: number): Promise<void> {
  console.log('Bundling the app for the browser…');
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', getExportDirectory(portOffset)];
  await execa('expo', args, { cwd: DEV_DIRECTORY, preferLocal: true });
}

export async function serveWebExport(portOffset: number, addCleanup: AddCleanup): Promise<void> {
  const root = getExportDirectory(portOffset);
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await startHttpServer(app, { port: getPorts(portOffset).app }, addCleanup);
}

import cors from 'cors';
import express from 'express';
import { getPorts } from '../ports';
import type { AddCleanup } from '../tooling/command';
import { startHttpServer } from '../tooling/http-server';
import { createBaseMapRoutes } from './base-map-routes';
import { createInboxRoutes } from './inbox-routes';
import { createMediaRoutes } from './media-routes';

export interface DevServerOptions {
  portOffset: number;
  host?: string;
  mediaDirectory: string;
}

export async function startDevServer(options: DevServerOptions, addCleanup: AddCleanup): Promise<void> {
  const ports = getPorts(options.portOffset);
  const app = express()
    .use(cors({ origin: [`http://localhost:${ports.app}`, `http://127.0.0.1:${ports.app}`] }))
    .use('/base-map', createBaseMapRoutes())
    .use('/inbox', createInboxRoutes(ports.auth))
    .use('/media', createMediaRoutes(options.mediaDirectory));
  await startHttpServer(app, { port: ports.devServer, host: options.host }, addCleanup);
}

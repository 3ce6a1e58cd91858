import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { testMediaStoreContract } from '../../test/support/media-store-contract';
import { createMediaRoutes } from '../server/media-routes';
import { createHttpMediaStore } from './http-media-store';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'backlane-media-'));
let server;

beforeAll(async () => {
  server = express().use('/media', createMediaRoutes(mediaDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
  rmSync(mediaDirectory, { recursive: true });
});

testMediaStoreContract(() => {
  const store = createHttpMediaStore(`http://127.0.0.1:${server.address().port}`, () => 'ana');
  return {
    store,
    userId: 'ana',
    serverStore: store,
    createLocalUri: (content) => `data:image/jpeg;base64,${Buffer.from(content).toString('base64')}`,
    async download(url) {
      const response = await fetch(url);
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },
  };
});

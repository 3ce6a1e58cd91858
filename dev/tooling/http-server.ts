import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddCleanup } from './command';
import { LOOPBACK_HOST } from './environment';
import { assertPortsFree } from './prerequisites';

export async function startHttpServer(
  listener: RequestListener,
  { port, host = LOOPBACK_HOST }: { port: number; host?: string },
  addCleanup: AddCleanup,
): Promise<void> {
  await assertPortsFree([port]);
  const server = createServer(listener).listen(port, host);
  addCleanup(() => server.close());
  await once(server, 'listening');
}

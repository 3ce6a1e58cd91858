import express, { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { MEDIA_FILE_NAME } from '../media/http-media-store';

const MAX_UPLOAD_SIZE = '5mb';

/** Stores uploads byte for byte, so tests see exactly what the app sent. */
export function createMediaRoutes(mediaDirectory: string): Router {
  mkdirSync(mediaDirectory, { recursive: true });
  const router = Router();

  router.post('/', express.raw({ type: () => true, limit: MAX_UPLOAD_SIZE }), async (request, response) => {
    const { width, height } = await sharp(request.body).metadata();
    const fileName = `${randomUUID()}.jpg`;
    await writeFile(path.join(mediaDirectory, fileName), request.body);
    response.json({ fileName, width, height });
  });

  router.delete('/:fileName', async (request, response) => {
    const { fileName } = request.params;
    if (MEDIA_FILE_NAME.test(fileName)) await rm(path.join(mediaDirectory, fileName), { force: true });
    response.sendStatus(204);
  });

  return router.use(express.static(mediaDirectory));
}

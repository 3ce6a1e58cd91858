import express, { type Request, Router } from 'express';
import { hash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { MEDIA_FILE_NAME, USER_ID_HEADER } from '../media/http-media-store';

const MAX_UPLOAD_SIZE = '5mb';

function getUserFilePrefix(request: Request): string {
  return `${hash('sha1', request.get(USER_ID_HEADER) ?? '')}-`;
}

/** Stores uploads byte for byte, so tests see exactly what the app sent. */
export function createMediaRoutes(mediaDirectory: string): Router {
  mkdirSync(mediaDirectory, { recursive: true });
  const router = Router();
  const removeFile = (fileName: string): Promise<void> => rm(path.join(mediaDirectory, fileName), { force: true });

  router.post('/', express.raw({ type: () => true, limit: MAX_UPLOAD_SIZE }), async (request, response) => {
    const { width, height } = await sharp(request.body).metadata();
    const fileName = `${getUserFilePrefix(request)}${randomUUID()}.jpg`;
    await writeFile(path.join(mediaDirectory, fileName), request.body);
    response.json({ fileName, width, height });
  });

  router.delete('/', async (request, response) => {
    const prefix = getUserFilePrefix(request);
    const fileNames = (await readdir(mediaDirectory)).filter((fileName) => fileName.startsWith(prefix));
    await Promise.all(fileNames.map(removeFile));
    response.sendStatus(204);
  });

  router.delete('/:fileName', async (request, response) => {
    const { fileName } = request.params;
    if (MEDIA_FILE_NAME.test(fileName)) await removeFile(fileName);
    response.sendStatus(204);
  });

  return router.use(express.static(mediaDirectory));
}

import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { BUILD_DIRECTORY } from '../../tooling/environment';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'posters');
/** Chroma subsampling would blur the edges between flat colors. */
const JPEG_OPTIONS = { quality: 86, chromaSubsampling: '4:4:4', optimiseCoding: false };

/** Rasterizes `svg` as a JPEG that is `width` pixels wide, and returns the path of that file in the cache. */
export async function renderPoster(svg: string, width: number): Promise<string> {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([svg, width, JPEG_OPTIONS]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.jpg`);
  if (existsSync(cachePath)) return cachePath;

  // The rename is atomic, so an interrupted or concurrent run never sees a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await sharp(Buffer.from(svg)).resize(width).jpeg(JPEG_OPTIONS).toFile(temporaryPath);
  await rename(temporaryPath, cachePath);
  return cachePath;
}

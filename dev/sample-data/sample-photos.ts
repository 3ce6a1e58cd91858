import type { PlaceImage } from '@domain/schemas/place';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { SamplePlace } from './places/sample-place';
import { createPosterSvg, POSTER_SIZE } from './posters/poster-svg';
import { renderPoster } from './posters/render-poster';

const THUMBNAIL_WIDTH = 400;

function getFileName(placeId: string, order: number, width: number): string {
  return `${placeId}-${order}-${width}.jpg`;
}

export function listPlaceImages(place: SamplePlace, devServerOrigin: string): PlaceImage[] {
  return place.scenes.map((_, order) => ({
    url: `${devServerOrigin}/media/${getFileName(place.id, order, POSTER_SIZE.width)}`,
    thumbnailUrl: `${devServerOrigin}/media/${getFileName(place.id, order, THUMBNAIL_WIDTH)}`,
    ...POSTER_SIZE,
  }));
}

/** Writes the files that the URLs of `listPlaceImages(place)` refer to. */
export async function writePlaceImages(place: SamplePlace, mediaDirectory: string): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true });
  for (const [order, sceneName] of place.scenes.entries()) {
    const svg = createPosterSvg(sceneName, `${place.id}-${order}`);
    for (const width of [POSTER_SIZE.width, THUMBNAIL_WIDTH]) {
      await copyFile(await renderPoster(svg, width), path.join(mediaDirectory, getFileName(place.id, order, width)));
    }
  }
}

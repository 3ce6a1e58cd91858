import { Router } from 'express';
import { z } from 'zod';
import { MAX_TILE_ZOOM } from '../map/tile-schema';
import { encodeTile } from '../map/tiles/encode-tile';

const indexSchema = z.coerce.number().int().nonnegative();
const tileSchema = z
  .object({ level: indexSchema.max(MAX_TILE_ZOOM), column: indexSchema, row: indexSchema })
  .refine(({ level, column, row }) => Math.max(column, row) < 2 ** level);

/** Serves the vector tiles of the browser map, cut on demand from open data in npm packages. */
export function createBaseMapRoutes(): Router {
  return Router().get('/:level/:column/:row.mvt', (request, response) => {
    const { data: tile } = tileSchema.safeParse(request.params);
    if (!tile) {
      response.sendStatus(404);
      return;
    }
    response.set('Cache-Control', 'public, max-age=3600');
    response.type('application/vnd.mapbox-vector-tile').send(encodeTile(tile));
  });
}

import * as z from 'zod/mini';

export const VECTOR_TILE_TYPE = 'application/vnd.mapbox-vector-tile';

/** Describes the server's street map. */
export const tilesetSchema = z.object({
  /** Changes when the operator replaces the file. */
  version: z.uint32(),
  maxZoom: z.int(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
});
export type Tileset = z.infer<typeof tilesetSchema>;

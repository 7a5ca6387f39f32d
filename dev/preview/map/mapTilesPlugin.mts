import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Connect, Plugin } from 'vite';

const TILE_EXTENT = 8192;
const MAX_TILE_ZOOM = 15;

async function loadTileIndex(apiBaseUrl: string) {
  const response = await fetch(`${apiBaseUrl}/dev/map-features`);
  if (!response.ok) {
    throw new Error(`/dev/map-features returned status ${response.status}`);
  }
  return new GeoJSONVT(await response.json(), {
    extent: TILE_EXTENT,
    maxZoom: MAX_TILE_ZOOM,
    buffer: 512,
    tolerance: 6,
  });
}

/**
 * Serves the dev server's map features as vector tiles with one layer, `features`.
 * Indexing them takes seconds, so it is done once here and not by every map in the page.
 */
export function createMapTilesPlugin(apiBaseUrl: string): Plugin {
  let tileIndex: Promise<GeoJSONVT> | null = null;

  const serveTile: Connect.SimpleHandleFunction = async (request, response) => {
    const [, z, x, y] = /^\/(\d+)\/(\d+)\/(\d+)$/.exec(request.url ?? '') ?? [];
    if (!z || Number(z) > MAX_TILE_ZOOM) {
      response.writeHead(404).end();
      return;
    }
    try {
      tileIndex ??= loadTileIndex(apiBaseUrl);
      const tile = (await tileIndex).getTile(Number(z), Number(x), Number(y));
      response.end(
        tile &&
          fromGeojsonVt(
            { features: tile },
            { version: 2, extent: TILE_EXTENT },
          ),
      );
    } catch (error) {
      // The API may be restarting, so the next request tries again.
      tileIndex = null;
      response.writeHead(502).end(String(error));
    }
  };

  const addMiddleware = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use('/map-tiles', serveTile);
  };
  return {
    name: 'map-tiles',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

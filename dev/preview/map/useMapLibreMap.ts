import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { useEffect, useState } from 'react';
import type { MapTheme } from '../../../src/shared/constants/theme';
import { createMapStyle } from './mapStyle';

setWorkerUrl(workerUrl);

/**
 * The map in `container`, or null until its style has loaded. While it has more to
 * draw, the container has `data-drawing`, which screenshots wait on.
 */
export function useMapLibreMap(
  container: HTMLElement | null,
  theme: MapTheme,
  isInteractive: boolean,
): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!container) {
      return;
    }
    const map = new MapLibreMap({
      container,
      style: createMapStyle(theme),
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
      renderWorldCopies: false,
      validateStyle: false,
    });
    const markDrawing = () => container.toggleAttribute('data-drawing', true);
    markDrawing();
    map.on('dataloading', markDrawing);
    map.on('movestart', markDrawing);
    map.on('idle', () => container.removeAttribute('data-drawing'));
    map.on('error', ({ error }) =>
      console.warn('Map data failed to load', error),
    );
    map.once('style.load', () => setLoadedMap(map));
    map.getCanvas().tabIndex = -1;
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, [container, theme, isInteractive]);

  return loadedMap;
}

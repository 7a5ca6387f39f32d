import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {
  colors,
  mapColors,
  type MapTheme,
} from '../../../src/shared/constants/theme';

export type LineSourceId = 'route' | 'alternative';

const FEATURE_SOURCE = { source: 'features', 'source-layer': 'features' };
const FONT = ['Inter'];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** In paint order. `widths` are pixels at zoom 10, 14 and 18. */
const ROAD_STYLES = [
  {
    classes: ['service'],
    color: 'minorRoad',
    minzoom: 13,
    widths: [0, 1, 10],
  },
  {
    classes: ['residential', 'unclassified'],
    color: 'minorRoad',
    minzoom: 10,
    widths: [0.3, 2.6, 22],
  },
  {
    classes: ['tertiary', 'secondary'],
    color: 'majorRoad',
    minzoom: 0,
    widths: [0.7, 4.2, 28],
  },
  {
    classes: ['primary', 'trunk'],
    color: 'majorRoad',
    minzoom: 0,
    widths: [1.3, 5.5, 34],
  },
  {
    classes: ['motorway'],
    color: 'motorway',
    minzoom: 0,
    widths: [2, 6.5, 40],
  },
] as const;

function interpolateWidth([far, middle, near]: readonly [
  number,
  number,
  number,
]): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    10,
    far,
    14,
    middle,
    18,
    near,
  ];
}

function matchProperty(
  name: string,
  values: readonly string[],
): ExpressionSpecification {
  return ['match', ['get', name], [...values], true, false];
}

function createLineLayer(
  id: string,
  source: LineSourceId,
  color: string,
  widths: readonly [number, number, number],
): LayerSpecification {
  return {
    id,
    source,
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': interpolateWidth(widths) },
  };
}

function createLayers(theme: MapTheme): LayerSpecification[] {
  const palette = mapColors[theme];
  const labelPaint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1.4,
  };
  const areaLayers = (['land', 'green', 'water', 'building'] as const).map(
    (layer): LayerSpecification => ({
      id: layer,
      ...FEATURE_SOURCE,
      type: 'fill',
      minzoom: layer === 'building' ? 13 : 0,
      filter: matchProperty('layer', [layer]),
      // Antialiasing doubles the draw calls, which is slow without a GPU.
      paint: { 'fill-color': palette[layer], 'fill-antialias': false },
    }),
  );
  const roadLayers = ROAD_STYLES.map(
    ({ classes, color, minzoom, widths }): LayerSpecification => ({
      id: `road-${classes[0]}`,
      ...FEATURE_SOURCE,
      type: 'line',
      minzoom,
      filter: matchProperty('road_class', classes),
      layout: ROUND_LINE,
      paint: {
        'line-color': palette[color],
        'line-width': interpolateWidth(widths),
      },
    }),
  );
  const settlementLayers = [
    { places: ['suburb', 'hamlet'], minzoom: 12, size: 11 },
    { places: ['village'], minzoom: 10.5, size: 12 },
    { places: ['town', 'city'], minzoom: 7, size: 14 },
  ].map(({ places, minzoom, size }): LayerSpecification => ({
    id: `settlement-${places[0]}`,
    ...FEATURE_SOURCE,
    type: 'symbol',
    minzoom,
    maxzoom: 15,
    filter: matchProperty('place', places),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': FONT,
      'text-size': size,
      'text-padding': 12,
    },
    paint: labelPaint,
  }));
  return [
    {
      id: 'sea',
      type: 'background',
      paint: { 'background-color': palette.water },
    },
    ...areaLayers,
    ...roadLayers,
    {
      id: 'road-name',
      ...FEATURE_SOURCE,
      type: 'symbol',
      minzoom: 13.5,
      filter: matchProperty('layer', ['road']),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': ['coalesce', ['get', 'name'], ['get', 'ref'], ''],
        'text-font': FONT,
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10.5, 17, 13],
        'text-padding': 10,
        'text-max-angle': 25,
        'text-pitch-alignment': 'viewport',
      },
      paint: labelPaint,
    },
    ...settlementLayers,
    // As on Google's map, lines are drawn over labels.
    createLineLayer(
      'alternative',
      'alternative',
      palette.alternativeRoute,
      [4, 5, 12],
    ),
    createLineLayer('route-casing', 'route', colors.routeCasing, [7, 10, 29]),
    createLineLayer('route', 'route', colors.accent, [4, 6, 19]),
  ];
}

/** With no `glyphs` URL, labels are drawn from the page's fonts, so the map works offline. */
export function createMapStyle(theme: MapTheme): StyleSpecification {
  const emptyLine = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  } satisfies StyleSpecification['sources'][string];
  return {
    version: 8,
    sources: {
      features: {
        type: 'vector',
        tiles: [`${window.location.origin}/map-tiles/{z}/{x}/{y}`],
        maxzoom: 15,
      },
      route: emptyLine,
      alternative: emptyLine,
    },
    layers: createLayers(theme),
  };
}

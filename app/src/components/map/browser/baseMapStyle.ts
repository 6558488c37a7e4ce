import type {LngLat} from '@navmap/core';
import type {FeatureCollection} from 'geojson';
import type {
  ExpressionSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import {colour} from '@/constant/theme';
import tokens from '@/constant/tokens.json';

import {LINE_DP} from '../surfaceTypes';

/** Pale, so that the markers and the route are all that stands out. */
const PAINT = {
  land: '#F4F3F0',
  water: '#BFDDF5',
  park: '#D5EAC9',
  building: '#E7E4DF',
  buildingEdge: '#D7D3CC',
  streetEdge: '#D9D7D4',
  major: '#FFF6DC',
  majorEdge: '#E6D7AC',
  path: '#B8B2A7',
  steps: '#B5524B',
  rail: '#B4B4C0',
};

/** Pixels at a town's zoom, a street's and a doorstep's. */
const widening = (
  town: number,
  road: number,
  door: number,
): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.7],
  ['zoom'],
  ...[12, town, 16, road, 19, door],
];

const ROUND = {'line-cap': 'round', 'line-join': 'round'} as const;

function street(
  id: string,
  kind: string,
  paint: LineLayerSpecification['paint'],
  minzoom = 0,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'city',
    'source-layer': 'streets',
    filter: ['==', ['get', 'kind'], kind],
    minzoom,
    layout: paint?.['line-dasharray'] ? {} : ROUND,
    paint,
  };
}

const stroke = (color: string, width: ExpressionSpecification | number) => ({
  'line-color': color,
  'line-width': width,
});

const ground = (sourceLayer: string) =>
  ({
    id: sourceLayer,
    type: 'fill',
    source: 'city',
    'source-layer': sourceLayer,
    filter: ['==', ['geometry-type'], 'Polygon'] as ExpressionSpecification,
  }) as const;

const route = (id: string, color: string, width: number) =>
  ({
    id,
    type: 'line',
    source: 'route',
    layout: ROUND,
    paint: stroke(color, width),
  }) as const;

const dashed = (id: string, color: string) =>
  ({
    id,
    type: 'line',
    source: 'dashed',
    paint: stroke(color, LINE_DP.core),
  }) as const;

export function lineData(lines: LngLat[][] = []): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(coordinates => ({
      type: 'Feature',
      properties: null,
      geometry: {type: 'LineString', coordinates},
    })),
  };
}

/** It names no glyph server, so MapLibre draws street names with the page's own font. */
export function baseMapStyle(textScale: number): StyleSpecification {
  return {
    version: 8,
    sources: {
      city: {
        type: 'vector',
        tiles: [`${location.origin}/basemap/{z}/{x}/{y}`],
        minzoom: 10,
        maxzoom: 16,
      },
      route: {type: 'geojson', data: lineData()},
      dashed: {type: 'geojson', data: lineData()},
    },
    layers: [
      {id: 'land', type: 'background', paint: {'background-color': PAINT.land}},
      {...ground('parks'), paint: {'fill-color': PAINT.park}},
      {...ground('water'), paint: {'fill-color': PAINT.water}},
      {
        id: 'streams',
        type: 'line',
        source: 'city',
        'source-layer': 'water',
        filter: ['==', ['geometry-type'], 'LineString'],
        paint: stroke(PAINT.water, widening(1, 4, 24)),
      },
      {
        ...ground('buildings'),
        minzoom: 13.5,
        paint: {
          'fill-color': PAINT.building,
          'fill-outline-color': PAINT.buildingEdge,
        },
      },
      street('rail', 'rail', stroke(PAINT.rail, widening(0.5, 1.5, 5))),
      street(
        'paths',
        'path',
        {...stroke(PAINT.path, widening(0.3, 1, 3)), 'line-dasharray': [3, 2]},
        14.5,
      ),
      street(
        'minor edges',
        'minor',
        stroke(PAINT.streetEdge, widening(1, 9, 50)),
      ),
      street(
        'major edges',
        'major',
        stroke(PAINT.majorEdge, widening(3, 14, 76)),
      ),
      street(
        'minor streets',
        'minor',
        stroke(colour.white, widening(0.5, 7.5, 47)),
      ),
      street(
        'major streets',
        'major',
        stroke(PAINT.major, widening(2, 12, 73)),
      ),
      street(
        'steps',
        'steps',
        {
          ...stroke(PAINT.steps, widening(1, 5, 20)),
          'line-dasharray': [0.3, 0.3],
        },
        14.5,
      ),
      route('route casing', colour.white, LINE_DP.casing),
      route('route', colour.brand, LINE_DP.core),
      dashed('gaps', colour.white),
      {
        ...dashed('dashes', colour['caution-mark']),
        paint: {
          ...stroke(colour['caution-mark'], LINE_DP.core),
          'line-dasharray': [
            LINE_DP.dash / LINE_DP.core,
            LINE_DP.gap / LINE_DP.core,
          ],
        },
      },
      {
        id: 'street names',
        type: 'symbol',
        source: 'city',
        'source-layer': 'streets',
        filter: [
          'in',
          ['get', 'kind'],
          ['literal', ['major', 'minor', 'path']],
        ],
        minzoom: 13,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': [tokens.font.medium],
          // A name longer than its street is not drawn, so names grow less than other text.
          'text-size': 12 * Math.sqrt(textScale),
          'text-padding': 8,
        },
        paint: {
          'text-color': colour.muted,
          'text-halo-color': colour.white,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}

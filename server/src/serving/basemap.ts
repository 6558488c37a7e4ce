import {fromGeojsonVt} from '@maplibre/vt-pbf';
import type {Bounds, LngLat} from '@navmap/core';
import {
  type Basemap,
  BASEMAP_KINDS,
  type BasemapKind,
  boundsOfLines,
  BoxIndex,
  numbersBelow,
} from '@navmap/engine';
import type {Feature} from 'geojson';
import geojsonvt from 'geojson-vt';

const MIN_ZOOM = 10;
const MAX_ZOOM = 16;
const EXTENT = 4096;
const BUFFER = 64;

const STYLES: Record<BasemapKind, {layer: string; minZoom: number}> = {
  water: {layer: 'water', minZoom: MIN_ZOOM},
  parks: {layer: 'parks', minZoom: 11},
  buildings: {layer: 'buildings', minZoom: 14},
  major: {layer: 'streets', minZoom: MIN_ZOOM},
  rail: {layer: 'streets', minZoom: 11},
  minor: {layer: 'streets', minZoom: 13},
  path: {layer: 'streets', minZoom: 14},
  steps: {layer: 'streets', minZoom: 14},
};

function tileBounds(z: number, x: number, y: number): Bounds {
  const margin = BUFFER / EXTENT;
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [
    lng(x - margin),
    lat(y + 1 + margin),
    lng(x + 1 + margin),
    lat(y - margin),
  ];
}

/** Cuts each tile from the shapes that touch it, so that a server starts at once and holds no pyramid. */
export function createBasemap(basemap: Basemap) {
  const {starts, points, firstLines, kinds, nameIndices, names} = basemap;
  let index: BoxIndex<number> | undefined;

  function linesOf(shape: number): LngLat[][] {
    const lines: LngLat[][] = [];
    for (let line = firstLines[shape]; line < firstLines[shape + 1]; line++) {
      const positions: LngLat[] = [];
      for (let at = starts[line]; at < starts[line + 1]; at++) {
        positions.push([points[2 * at], points[2 * at + 1]]);
      }
      lines.push(positions);
    }
    return lines;
  }

  function shapesIn(bounds: Bounds): number[] {
    index ??= new BoxIndex(numbersBelow(kinds.length), shape =>
      boundsOfLines(basemap, firstLines[shape], firstLines[shape + 1]),
    );
    return index.touching(bounds);
  }

  function featureOf(shape: number, kind: BasemapKind): Feature {
    const name = names[nameIndices[shape]];
    const isStreet = STYLES[kind].layer === 'streets';
    return {
      type: 'Feature',
      properties: {...(isStreet && {kind}), ...(name && {name})},
      geometry: {
        type: isStreet ? 'MultiLineString' : 'Polygon',
        coordinates: linesOf(shape),
      },
    };
  }

  function cut(z: number, x: number, y: number): Uint8Array | null {
    const byLayer: Record<string, Feature[]> = {};
    for (const shape of shapesIn(tileBounds(z, x, y))) {
      const kind = BASEMAP_KINDS[kinds[shape]];
      if (z >= STYLES[kind].minZoom) {
        (byLayer[STYLES[kind].layer] ??= []).push(featureOf(shape, kind));
      }
    }
    const layers = Object.entries(byLayer).flatMap(([layer, features]) => {
      const tile = geojsonvt(
        {type: 'FeatureCollection', features},
        {maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER},
      ).getTile(z, x, y);
      return tile?.features.length ? [[layer, tile]] : [];
    });
    return layers.length > 0
      ? fromGeojsonVt(Object.fromEntries(layers), {version: 2, extent: EXTENT})
      : null;
  }

  return {
    /** A Mapbox vector tile, or null where there is nothing to draw. */
    tile: (z: number, x: number, y: number) =>
      z < MIN_ZOOM || z > MAX_ZOOM ? null : cut(z, x, y),
  };
}

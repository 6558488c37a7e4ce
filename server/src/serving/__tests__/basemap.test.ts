import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import {building, line, tinyCity} from '../../import/osm/__tests__/tinyCity';
import {at, box} from '../../import/osm/__tests__/tinyExtract';
import {createBasemap} from '../basemap';

const {tile} = createBasemap(
  structuredClone(
    tinyCity({
      ways: [
        building(),
        {line: box(0, 30, 60, 90)},
        {line: box(20, 50, 30, 60)},
        {line: box(-60, 0, -10, 50), tags: {leisure: 'park', name: 'Green'}},
        line({highway: 'steps'}, [50, 0], [50, 9]),
        line({highway: 'primary'}, [60, 0], [60, 20], null, [70, 20], [70, 0]),
        line({railway: 'rail', tunnel: 'yes'}, [0, 0], [90, 9]),
      ],
      multipolygons: [{outer: [2], inner: [3], tags: {natural: 'water'}}],
    }).basemap,
  ),
);

function featuresAt(z: number) {
  const {lat, lng} = at(20, 20);
  const x = Math.floor(((lng + 180) / 360) * 2 ** z);
  const y = Math.floor(
    ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z,
  );
  const {layers} = new VectorTile(new PbfReader(tile(z, x, y)!));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({length: layer.length}, (_, index) =>
        layer.feature(index).toGeoJSON(x, y, z),
      ),
    ]),
  ) as Record<string, any[]>;
}

it('draws water, parks, buildings and named streets where they are, and nothing underground', () => {
  const {water, parks, buildings, streets} = featuresAt(15);
  expect(water[0].geometry).toMatchObject({
    type: 'Polygon',
    coordinates: {length: 2},
  });
  expect(parks[0].properties).toEqual({name: 'Green'});
  expect(buildings[0].geometry.coordinates[0]).toContainEqual([
    expect.closeTo(at(40, 20).lng, 5),
    expect.closeTo(at(40, 20).lat, 5),
  ]);
  expect(
    streets
      .map(({properties}) =>
        `${properties.kind} ${properties.name ?? ''}`.trim(),
      )
      .sort(),
  ).toEqual(['major', 'minor High Street', 'minor Mill Lane', 'steps']);
});

it('does not bridge the gap in a clipped street', () => {
  const major = featuresAt(15).streets.find(
    ({properties}) => properties.kind === 'major',
  );
  expect(major.geometry).toMatchObject({
    type: 'MultiLineString',
    coordinates: {length: 2},
  });
});

it('leaves buildings out when zoomed far out', () => {
  expect(Object.keys(featuresAt(13)).sort()).toEqual([
    'parks',
    'streets',
    'water',
  ]);
});

it('has no tile away from the city, or outside its zooms', () => {
  expect([
    tile(14, 0, 0),
    tile(0, 0, 0),
    tile(30, 1, 1),
    tile(12, -1, 1e9),
  ]).toEqual([null, null, null, null]);
});

import {type CityMap, readMap, TeamDesk} from './teamDesk';

let town: CityMap;
beforeAll(async () => {
  town = await readMap();
});

const RING = [
  [121.47, 31.23],
  [121.4701, 31.23],
  [121.4701, 31.2301],
  [121.47, 31.23],
];
const ROOM = {type: 'Polygon', coordinates: [RING]};
const feature = (properties: object, geometry: object | null = ROOM) => ({
  type: 'Feature',
  properties: {buildingId: 'w100', level: 1, ...properties},
  geometry,
});
const collection = (...features: object[]) => ({
  type: 'FeatureCollection',
  features,
});

test('a floor takes the place of that floor alone, with small things drawn last', async () => {
  const desk = new TeamDesk(town);
  const [ground, , second] = desk.floorsOf('w100')!;
  const door = {type: 'Point', coordinates: [121.47, 31.23, 4]};
  await desk.import(
    collection(
      feature({name: null}, door),
      feature({level: '1', name: 101, floorName: 'Gallery'}),
    ),
  );
  expect(desk.floorsOf('w100')).toEqual([
    ground,
    {
      level: 1,
      name: 'Gallery',
      geojson: collection(
        {
          type: 'Feature',
          properties: {kind: 'room', name: '101'},
          geometry: ROOM,
        },
        {
          type: 'Feature',
          properties: {kind: 'door', name: ''},
          geometry: {...door, coordinates: RING[0]},
        },
      ),
    },
    second,
  ]);
});

test('a floor can be removed', async () => {
  const desk = await new TeamDesk(town).import(
    collection(feature({removed: true}, null)),
  );
  expect(desk.floorsOf('w100')!.map(({level}) => level)).toEqual([0, 2]);
});

test('an IndoorMap, as the API gives it, is a file too', async () => {
  const desk = new TeamDesk(town);
  const floors = desk.floorsOf('w100');
  await desk.import({buildingId: 'w200', floors});
  expect(desk.floorsOf('w200')).toEqual(floors);
});

test('a building may be one that a place of the same import names', async () => {
  const desk = await new TeamDesk(town).import(
    {
      ...collection({type: 'Feature', properties: {level: 0}, geometry: ROOM}),
      buildingId: 'b1',
    },
    'id,buildingId\nw600,b1',
  );
  expect(desk.floorsOf('b1')).toMatchObject([{level: 0, name: 'Ground floor'}]);
});

test.each<[object, string]>([
  [
    feature({buildingId: 'w999'}),
    'buildingId: no place has the buildingId "w999"',
  ],
  [feature({level: undefined}), 'level: it needs a value'],
  [feature({level: '0;1'}), 'level: it must be one whole number'],
  [feature({kind: 'sauna'}), 'kind: '],
  [feature({name: 'B\uFFFDro'}), 'name: it is garbled'],
  [feature({removed: true}), 'removed: it removes the whole floor'],
  [
    feature({}, {type: 'Point', coordinates: [121.47, null]}),
    'geometry: a coordinate must be a number',
  ],
  [feature({}, null), 'geometry: it needs a value'],
  [
    feature({}, {type: 'LineString', coordinates: RING}),
    'geometry: it must be a Point, Polygon or MultiPolygon',
  ],
  [
    feature({}, {...ROOM, coordinates: [[...RING, RING[1]]]}),
    'geometry: a ring must end where it starts',
  ],
  [
    feature({}, {type: 'Point', coordinates: [31.23, 121.47]}),
    'geometry: Latitude 121.47, longitude 31.23 is outside the city: latitude and longitude are swapped',
  ],
])(
  'a wrong feature is refused with its number and cause (%#)',
  async (wrong, message) => {
    await expect(
      new TeamDesk(town).import(collection(feature({}), wrong)),
    ).rejects.toThrow(`1.geojson, feature 2, ${message}`);
  },
);

test('JSON that is not GeoJSON is refused', async () => {
  await expect(new TeamDesk(town).import([1, 2])).rejects.toThrow(
    '1.geojson: It is not a GeoJSON FeatureCollection',
  );
});

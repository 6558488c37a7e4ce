import type {Tags} from '../extract';
import {library, line, node, recordsOf} from './tinyCity';
import {box} from './tinyExtract';

const room = (west: number, tags: Tags) => ({
  line: box(west, 5, west + 5, 10),
  tags: {indoor: 'room', ...tags},
});

it('draws each floor with its outline, rooms, shafts and doors, small things on top', () => {
  const {indoorMaps} = recordsOf({
    nodes: [
      node(1, 5, {door: 'hinged'}),
      node(10, 0, {entrance: 'main', level: '0'}),
      node(22, 7, {highway: 'elevator', level: '0;1'}),
    ],
    ways: [
      library(),
      room(20, {room: 'elevator', level: '0-1'}),
      room(1, {level: '1', ref: '101'}),
      room(8, {level: '0', room: 'toilets'}),
      room(8, {level: '1', room: 'toilets', access: 'private'}),
      room(30, {indoor: 'corridor', level: '0', name: 'Foyer'}),
      line({highway: 'steps', level: '0;1'}, [30, 15], [35, 15]),
    ],
  });
  const floors = indoorMaps[0].floors.map(({name, geojson}) => [
    name,
    ...geojson.features.map(({properties}) =>
      `${properties.kind} ${properties.name}`.trim(),
    ),
  ]);
  expect(indoorMaps[0].buildingId).toBe('w1');
  expect(floors).toEqual([
    [
      'Ground floor',
      'outline',
      'corridor Foyer',
      'stairs',
      'toilet',
      'lift',
      'door',
    ],
    ['Floor 1', 'outline', 'room 101', 'room', 'stairs', 'lift', 'door'],
  ]);
});

it('makes no plan of a building with only a lift, or of rooms with no level', () => {
  const {indoorMaps} = recordsOf({
    nodes: [node(22, 7, {highway: 'elevator', level: '0;1'})],
    ways: [library(), room(1, {})],
  });
  expect(indoorMaps).toEqual([]);
});

it('gives a station every floor within its grounds, the ground floor included', () => {
  const hall = (west: number, tags: Tags) => ({
    line: box(west, 30, west + 10, 40),
    tags: {indoor: 'yes', area: 'yes', ...tags},
  });
  const {indoorMaps, places} = recordsOf({
    nodes: [
      node(55, 35, {highway: 'elevator', level: '-2;-1;0;1'}),
      node(52, 32, {shop: 'bakery', name: 'Crumbs', level: '-1'}),
    ],
    ways: [
      {
        line: box(0, 0, 90, 60),
        tags: {public_transport: 'station', name: 'Central'},
      },
      hall(50, {highway: 'pedestrian', level: '-1'}),
      hall(70, {railway: 'platform', ref: '1;2', level: '-2'}),
    ],
  });
  expect(indoorMaps).toMatchObject([
    {buildingId: 'w1', floors: [{level: -2}, {level: -1}, {level: 0}]},
  ]);
  expect(indoorMaps[0].floors[0].geojson.features[1].properties).toEqual({
    kind: 'area',
    name: 'Platform 1 and 2',
  });
  expect(places.filter(place => !place.standalone)).toMatchObject([
    {name: 'Crumbs', buildingId: 'w1', floor: -1},
    {name: 'Central', buildingId: 'w1'},
  ]);
});

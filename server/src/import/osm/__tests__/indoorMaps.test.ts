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

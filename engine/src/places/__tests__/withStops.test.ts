import {boundsAround} from '@navmap/core';

import {withStops} from '../withStops';
import {door, east, HERE, place} from './someRecords';

const mapped = (id: string, metres: number, fields = {}) =>
  place(id, 'Town Hall', {...east(metres), category: 'bus_stop', ...fields});
const timetabled = (id: string, metres: number, fields = {}) => ({
  id,
  name: 'Town Hall',
  headsigns: [],
  ...east(metres),
  ...fields,
});
const merged = (places, stops) =>
  withStops(
    {places, entrances: places.map(({id}) => door(`${id}-door`, id))},
    stops,
    boundsAround(HERE, 1000),
  );

test('each stop of a pair is the one on its own side, and gains its direction', () => {
  const {records, placeIdOfStop} = merged(
    [mapped('west', 0), mapped('east', 12, {access: 'yes'})],
    [
      // Nearer the other pole, which its own stop fits better.
      timetabled('a', 7, {headsigns: ['Zoo', 'Airport', 'Depot']}),
      timetabled('b', 13, {headsigns: ['Harbour'], access: 'no'}),
    ],
  );
  expect(Object.fromEntries(placeIdOfStop)).toEqual({a: 'west', b: 'east'});
  expect(records.places).toMatchObject([
    {towards: 'Zoo or Airport', access: 'unknown', ...east(0)},
    {towards: 'Harbour', access: 'no', accessible: false},
  ]);
});

test('a stop that the map lacks is a place with a way in, unless it is outside the city', () => {
  const {records, placeIdOfStop} = merged(
    [mapped('pole', 0)],
    [timetabled('new', 20, {name: 'Library'}), timetabled('far', 5000)],
  );
  expect([...placeIdOfStop]).toEqual([['new', 'stop-new']]);
  expect(records.places[1]).toMatchObject({
    name: 'Library',
    category: 'bus_stop',
  });
  expect(records.entrances[1]).toMatchObject({
    placeId: 'stop-new',
    ...east(20),
  });
});

test('a stop is not taken for another platform, or for the tram stop beside it', () => {
  const {placeIdOfStop} = merged(
    [
      mapped('55', 2, {name: 'Kamppi, laituri 55'}),
      mapped('52', 25, {name: 'Kamppi, laituri 52'}),
      mapped('island', 212, {category: 'tram_stop'}),
    ],
    [
      timetabled('bay', 0, {name: 'Kamppi, platform 52'}),
      timetabled('kerb', 200),
    ],
  );
  expect(Object.fromEntries(placeIdOfStop)).toEqual({
    bay: '52',
    kerb: 'stop-kerb',
  });
});

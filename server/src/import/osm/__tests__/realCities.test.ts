import {
  boundsContain,
  distanceM,
  entranceSchema,
  facilitySchema,
  placeSchema,
} from '@navmap/core';

import {describeWithRealData, realFile} from '../../../__tests__/realData';
import {buildOsmCity, type OsmCity} from '../buildOsmCity';
import {readOsm} from '../readOsm';
import {checkRealCity} from './checksOfRealCity';

const NAMES = {
  'aachen-centre': 'Aachen',
  helsinki: 'Helsinki',
  'zurich-hb': 'Zürich',
};
const repeats = (keys: string[]) => keys.length - new Set(keys).size;

describeWithRealData('real cities', () => {
  const cities: Record<string, OsmCity> = {};
  const extracts = {};
  beforeAll(async () => {
    for (const file of Object.keys(NAMES)) {
      extracts[file] = await readOsm(realFile(`${file}.osm.pbf`));
      cities[file] = buildOsmCity(extracts[file]);
    }
  });

  describe.each([
    [
      'aachen-centre',
      {marked: {tagged: 461, shown: 461}, doors: {all: 3308, wrong: 12}},
    ],
    [
      'helsinki',
      {
        marked: {tagged: 350, shown: 348, asItsTwin: 2},
        doors: {all: 208, wrong: 2},
      },
    ],
  ])('%s', (file, expected) => {
    checkRealCity(
      () => ({extract: extracts[file], city: cities[file]}),
      expected,
    );
  });

  it('gives Zürich Hauptbahnhof its floors', () => {
    const {places, indoorMaps} = cities['zurich-hb'].records;
    const {buildingId} = places.find(({id}) => id === 'w1420729449');
    const {floors} = indoorMaps.find(map => map.buildingId === buildingId);
    expect(floors.map(({level}) => level)).toEqual([-4, -3, -2, -1, 0]);
  });

  it.each(Object.entries(NAMES))(
    '%s has whole, valid records',
    (file, name) => {
      const {info, records} = cities[file];
      const {places, entrances, facilities} = records;
      const placeIds = new Set(places.map(({id}) => id));
      expect(info.name).toBe(name);
      expect(
        places.filter(place => !boundsContain(info.bounds, place)),
      ).toEqual([]);
      placeSchema.array().parse(places);
      entranceSchema.array().parse(entrances);
      facilitySchema.array().parse(facilities);
      expect(new Set(entrances.map(({placeId}) => placeId))).toEqual(placeIds);
      expect(facilities.filter(({placeId}) => !placeIds.has(placeId))).toEqual(
        [],
      );
      expect(repeats(places.map(({id}) => id))).toBe(0);
      expect(repeats(facilities.map(({id}) => id))).toBe(0);
      expect(repeats(entrances.map(door => door.placeId + door.name))).toBe(0);
    },
  );

  it('opens Aachen on the Markt', () => {
    expect(
      distanceM(cities['aachen-centre'].info.centre, {
        lat: 50.776593,
        lng: 6.0837,
      }),
    ).toBeLessThan(50);
  });

  it.each([
    ['w84180919', 'n2296517386', 'n979263094'],
    ['r90586', 'n986685650', 'n820860469'],
    ['w32322791', 'n915325191', 'n820866194'],
  ])(
    'gives %s its accessible door and its stepped one',
    (placeId, accessible, stepped) => {
      const doors = cities['aachen-centre'].records.entrances.filter(
        door => door.placeId === placeId,
      );
      expect(doors.find(({id}) => id === accessible)).toMatchObject({
        accessible: true,
        stepFree: true,
        shared: false,
      });
      expect(doors.find(({id}) => id === stepped)).toMatchObject({
        access: 'no',
        stepFree: false,
      });
    },
  );

  it.each([
    ['w159799665', [-1, 0, 1, 2], 42],
    ['w48804936', [-1, 0, 1, 2, 3], 76],
  ])('has the floors and rooms of %s', (id, levels, rooms) => {
    const {floors} = cities['aachen-centre'].records.indoorMaps.find(
      map => map.buildingId === id,
    )!;
    const drawn = floors
      .flatMap(floor => floor.geojson.features)
      .filter(
        ({geometry, properties}) =>
          geometry.type !== 'Point' &&
          /room|toilet|lift|stairs/.test(properties.kind),
      );
    expect(floors.map(({level}) => level)).toEqual(levels);
    expect(drawn.length).toBeGreaterThanOrEqual(rooms);
  });
});

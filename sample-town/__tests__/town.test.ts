import {bearingDeg, distanceM, facilityTypes} from '@navmap/core';
import {createRouter} from '@navmap/engine';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {
  buildOsmCity,
  type OsmCity,
} from '../../server/src/import/osm/buildOsmCity';
import {readOsm} from '../../server/src/import/osm/readOsm';
import {applyTeamRecords} from '../../server/src/import/team/applyTeamRecords';
import {mergeTeamRecords} from '../../server/src/import/team/mergeTeamRecords';
import {readTeamFiles} from '../../server/src/import/team/readTeamFiles';
import {buildNetwork} from '../../server/src/import/network/buildNetwork';
import {toLatLng} from '../town/plane';
import {townFiles} from '../townFiles';

const FILES = path.join(__dirname, '../files');

let info: OsmCity['info'];
let records: OsmCity['records'];
let network: ReturnType<typeof buildNetwork>;
let router: ReturnType<typeof createRouter>;
beforeAll(async () => {
  const extract = await readOsm(path.join(FILES, 'town.osm'));
  ({info, records} = buildOsmCity(extract));
  network = buildNetwork(extract);
  router = createRouter(network, records, info.bounds);
});

const routeTo = (
  entranceId: string,
  profile: any = 'wheelchair',
  by = router,
): any => by.route({origin: info.centre, entranceId, profile});

async function recordsWith(...files: string[]) {
  const rows = await readTeamFiles(files);
  const {team} = mergeTeamRecords(
    {records, bounds: info.bounds},
    undefined,
    rows,
  );
  return applyTeamRecords(records, team);
}

test('the committed files are what the script writes', async () => {
  const written = await townFiles();
  const outdated = Object.keys(written).filter(
    name => !written[name].equals(readFileSync(path.join(FILES, name))),
  );
  expect(outdated).toEqual([]);
  expect(readdirSync(FILES).sort()).toEqual(Object.keys(written).sort());
});

test('it says that it is fictional, and does not credit OpenStreetMap', () => {
  expect(info.name).toBe('Sample Town (fictional)');
  expect(info.attribution).toContain('fictional');
  expect(info.attribution).not.toContain('OpenStreetMap');
});

test('it has 60 or more places, no two at one address, and doors in all four states', () => {
  const places = records.places.filter(({standalone}) => !standalone);
  expect(places.length).toBeGreaterThanOrEqual(60);
  const buildings = places.filter(({id, buildingId}) => id === buildingId);
  expect(new Set(buildings.map(({address}) => address)).size).toBe(
    buildings.length,
  );
  const doors = records.entrances.filter(({placeId}) => placeId === 'w300');
  expect(doors.map(({access}) => access).sort()).toEqual([
    'limited',
    'no',
    'unknown',
    'yes',
  ]);
});

test('every layer has something within 200 m of the centre, and a toilet is 40 m due east', () => {
  const near = [
    ...records.facilities,
    ...records.entrances.map(door => ({...door, type: 'entrance'})),
  ].filter(
    one =>
      distanceM(info.centre, one) <= 200 &&
      (one.accessible || one.type === 'tactile_path'),
  );
  expect(new Set(near.map(({type}) => type))).toEqual(new Set(facilityTypes));
  const toilet = records.facilities.find(({id}) => id === 'n2')!;
  expect(toilet).toMatchObject({type: 'toilet', placeId: 'n2', access: 'yes'});
  expect(distanceM(info.centre, toilet)).toBeCloseTo(40, 1);
  expect(bearingDeg(info.centre, toilet)).toBeCloseTo(90, 1);
});

test('the library has two doors, three floors, and toilets, a lift, a desk and beacons', async () => {
  const city = await recordsWith(path.join(FILES, 'beacons.csv'));
  const inside = <T extends {placeId: string}>(all: T[]) =>
    all.filter(({placeId}) => placeId === 'w100');
  expect(city.places.find(({id}) => id === 'w100')).toMatchObject({
    name: 'City Library',
    lat: 31.23,
    lng: 121.47,
    category: 'library',
  });
  expect(
    inside(city.entrances)
      .map(door => [door.id, door.access, door.stepFree])
      .sort(),
  ).toEqual([
    ['n101', 'no', false],
    ['n102', 'yes', true],
  ]);
  expect(
    inside(city.facilities)
      .map(({id, type}) => `${id} ${type}`)
      .sort(),
  ).toEqual([
    'n105 lift',
    'n106 service_desk',
    'n110 toilet',
    'n111 toilet',
    'n112 toilet',
    'w103 ramp',
  ]);
  expect(city.indoorMaps[0].floors.map(({level}) => level)).toEqual([0, 1, 2]);
  expect(new Set(inside(city.beacons).map(({floor}) => floor))).toEqual(
    new Set([0, 1, 2]),
  );
});

test.each(['wheelchair', 'walk_blind'])(
  'by %s, the library is 300 to 500 m away, past turns and a crossing',
  profile => {
    const {distanceM: lengthM, steps} = routeTo('n102', profile);
    expect(lengthM).toBeGreaterThan(300);
    expect(lengthM).toBeLessThan(500);
    expect(steps.map(({kind}: any) => kind)).toEqual(
      expect.arrayContaining(['turn', 'crossing']),
    );
  },
);

test('every door can be walked to, and by wheelchair unless it is marked as not accessible', () => {
  const refused = (profile: string) =>
    records.entrances.filter(({id}) => routeTo(id, profile).code);
  expect(refused('walk_blind')).toEqual([]);
  expect(refused('wheelchair').filter(({access}) => access !== 'no')).toEqual(
    [],
  );
});

test('the Clock Tower has no step-free way in', () => {
  expect(routeTo('n401')).toMatchObject({
    code: 'no_step_free_route',
    otherEntrances: [],
    alternative: {entrance: {access: 'yes'}},
  });
});

test("the footbridge's lifts are the way over the river, until the example records close one", async () => {
  const bank = records.places.find(({name}) => name === 'The Loom')!;
  const {id} = records.entrances.find(({placeId}) => placeId === bank.id)!;
  const origin = toLatLng([50, -98]);
  const liftsTaken = (by: typeof router) =>
    (
      by.route({
        origin,
        entranceId: id,
        profile: 'wheelchair',
      }) as any
    ).steps.filter(({kind}: any) => kind === 'lift').length;
  expect(liftsTaken(router)).toBe(2);
  const corrected = await recordsWith(
    path.join(__dirname, '../../examples/facilities.csv'),
  );
  expect(liftsTaken(createRouter(network, corrected, info.bounds))).toBe(0);
});

test('what the examples add can be reached', async () => {
  const examples = path.join(__dirname, '../../examples');
  const city = await recordsWith(
    ...readdirSync(examples).map(name => path.join(examples, name)),
  );
  const corrected = createRouter(network, city, info.bounds);
  for (const id of ['green-kiosk-door', 'green-toilet', 'park-south-gate']) {
    expect(routeTo(id, 'wheelchair', corrected)).toMatchObject({
      entranceId: id,
    });
  }
});

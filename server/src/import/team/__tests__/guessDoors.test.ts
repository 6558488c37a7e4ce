import {distanceM} from '@navmap/core';
import {readFileSync} from 'node:fs';

import {
  newStore,
  serve,
  townFile,
  writeFile,
} from '../../../__tests__/testServer';
import {importFiles} from '../../../updates/importFiles';
import {applyTeamRecords} from '../applyTeamRecords';
import {deskForEachTest, type TeamDesk} from './teamDesk';

let desk: TeamDesk;
deskForEachTest(fresh => (desk = fresh));

/** One of the map's places that is inside a building, and has no door. */
function shop() {
  const {places, entrances} = desk.map.records;
  const place = places.find(({name}) => name === 'Best Foot Forward');
  const door = entrances.find(({placeId}) => placeId === place.id);
  const csv = `id,name,address,lat,lng\nnew,New,${place.address},${place.lat},${place.lng}`;
  return {place, door, csv};
}

test("a route to a new place inside a building ends outside the wall, as for the map's own, and says that the door is not mapped", async () => {
  const {place, door, csv} = shop();
  const files = [townFile('town.osm'), writeFile('new.csv', csv)];
  const {call} = await serve(await newStore('SQLite', files), {count: 1});
  const {body} = await call('POST /routes', {
    body: {
      origin: desk.map.info.centre,
      entranceId: 'new-door',
      profile: 'walk_blind',
    },
  });
  const [lng, lat] = body.path.at(-1);
  expect(distanceM(place, door)).toBeGreaterThan(5);
  expect(distanceM({lat, lng}, door)).toBeLessThan(0.1);
  expect(body.steps.at(-1).instruction).toContain('The door is not mapped');
});

test('a place that is moved into a building gets a spot outside it', async () => {
  const {place, door} = shop();
  await desk.import(
    `id,address,lat,lng\nw400,${place.address},${place.lat},${place.lng}`,
    'id,removed\nn401,yes',
  );
  expect(distanceM(desk.doorsOf('w400')[0], door)).toBeLessThan(0.1);
});

test('a place whose last door is removed gets a spot on its street side', async () => {
  const [door] = desk.doorsOf('w400');
  await desk.import('id,removed\nn401,yes');
  expect(distanceM(desk.place('w400'), door)).toBeGreaterThan(5);
  expect(distanceM(desk.doorsOf('w400')[0], door)).toBeLessThan(2);
});

test('the spot follows a new map', async () => {
  const {door, csv} = shop();
  const town = townFile('town.osm');
  const unbuilt = readFileSync(town, 'utf8').replaceAll(
    'k="building"',
    'k="ruins"',
  );
  const {database} = await newStore('SQLite', [
    writeFile('unbuilt.osm', unbuilt),
    writeFile('new.csv', csv),
  ]);
  const {map, team} = (await importFiles(database, [town])).parts;
  const spot = applyTeamRecords(map.records, team).entrances.find(
    ({placeId}) => placeId === 'new',
  );
  expect(distanceM(spot, door)).toBeLessThan(0.1);
});

import {
  beaconSchema,
  entranceSchema,
  facilitySchema,
  placeSchema,
} from '@navmap/core';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {readdirSync} from 'node:fs';

import {describeWithRealData, realFile} from '../../../__tests__/realData';
import {exportChoices, exportRecords} from '../exportRecords';
import {toSpreadsheetCsv, unguardText} from '../spreadsheetCsv';
import {noTeamRecords} from '../teamRecords';
import {
  type CityMap,
  inRepo,
  readMap,
  SPOT,
  TeamDesk,
  withDoorsById,
} from './teamDesk';

let town: CityMap;
beforeAll(async () => {
  town = await readMap();
});

const EXAMPLES = readdirSync(inRepo('examples')).map(name =>
  inRepo(`examples/${name}`),
);
const exported = ({map, team}: TeamDesk, only?: any) =>
  exportRecords(map.records, team, only);
const exportedInParts = (desk: TeamDesk) =>
  exportChoices.map(only =>
    only === 'indoor' ? JSON.parse(exported(desk, only)) : exported(desk, only),
  );

async function busyDesk() {
  const desk = await new TeamDesk(town).importFiles([
    ...EXAMPLES,
    inRepo('sample-town/files/beacons.csv'),
  ]);
  const removedFloor = {
    type: 'Feature',
    properties: {buildingId: 'w100', level: 2, removed: true},
  };
  return desk.import(
    `id,name,address,accessibilityNote,lat,lng,removed\nw100,=1+1,(none),"'quoted; ""twice""",,,\n007,1-2,,,${SPOT},\ngone,Gone,,,${SPOT},yes\ngreen-toilet,WC,,,,,`,
    'id,placeId,floor,access,stepFree,removed\nn102,,(none),limited,yes,\nn301,007,,,,\nn301,n305,,,,yes\nn201,,,,,yes',
    {type: 'FeatureCollection', features: [removedFloor]},
  );
}

test.each(EXAMPLES.map(file => [file.split('/').at(-1), file]))(
  'the example %s imports onto the sample town, and every row of it counts',
  async (_, file) => {
    expect((await new TeamDesk(town).importFiles([file])).summary).toMatch(
      /^[1-9].* 0 unchanged$/,
    );
  },
);

test('whatever the team has done, records keep to the contract and hold nothing else', async () => {
  const {places, entrances, facilities, beacons} = (await busyDesk()).city;
  expect(placeSchema.array().parse(places)).toEqual(places);
  expect(entranceSchema.array().parse(entrances)).toEqual(entrances);
  expect(facilitySchema.array().parse(facilities)).toEqual(facilities);
  expect(beaconSchema.array().parse(beacons)).toEqual(beacons);
});

describe.each([
  ['one file', (desk: TeamDesk) => [exported(desk)]],
  ['a file for each kind', exportedInParts],
])('an export as %s', (_, filesOf) => {
  test('changes nothing when it is imported again', async () => {
    const desk = await busyDesk();
    const {team} = desk;
    await desk.import(...filesOf(desk));
    expect(desk.team).toEqual(team);
  });

  test('gives a fresh installation the same city', async () => {
    const desk = await busyDesk();
    const fresh = await new TeamDesk(town).import(...filesOf(desk));
    expect(fresh.city).toEqual(desk.city);
    expect(exported(fresh)).toBe(exported(desk));
  });
});

test('of an edited export, only the edit is stored', async () => {
  const desk = new TeamDesk(town);
  await desk.import(
    exported(desk).replace(/^(entrance,n102,.*?),yes,/m, '$1,no,'),
  );
  const expected = noTeamRecords();
  expected.corrections.entrance.set('n102', {access: 'no'});
  expect(desk.said).toEqual(expected);
  expect(desk.doors('n102')).toMatchObject([{stepFree: false}]);
});

describeWithRealData('a real city', () => {
  test('central Aachen goes round with no correction made', async () => {
    const desk = new TeamDesk(await readMap(realFile('aachen-centre.osm.pbf')));
    await desk.import(exported(desk), JSON.parse(exported(desk, 'indoor')));
    expect(desk.team).toEqual(noTeamRecords());
    expect(withDoorsById(desk.city)).toEqual(withDoorsById(desk.map.records));
  });
});

describe('text in a spreadsheet', () => {
  const saved = (text: string | number) =>
    parse(toSpreadsheetCsv(['a', 'b'], [{a: text}]), {bom: true})[1][0];

  test.each([
    '=SUM(A1)',
    '+49 241',
    '-2+3',
    '@home',
    ' =1',
    '\t=1',
    '＝1',
    '007',
    '1/2',
    '1e5',
    'TRUE',
  ])('%j is marked as text', text => {
    expect(saved(text)).toBe(`'${text}`);
  });

  test('numbers and plain words are left alone, and a semicolon starts no formula', () => {
    expect(
      toSpreadsheetCsv(['a', 'b', 'c'], [{a: -1.5, b: 'Café', c: 'x;=1'}]),
    ).toBe('\uFEFFa,b,c\n-1.5,Café,"x;\'=1"\n');
  });

  test('any text comes back as it was', () => {
    const text = fc.string({unit: fc.constantFrom(...'\'"=-+@,; \t\r\n1ea')});
    fc.assert(
      fc.property(text, one => unguardText(saved(one)) === one),
      {seed: 1, numRuns: 500},
    );
  });
});

import {truncateSync, writeFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {InputError} from '../../../InputError';
import {BEACON, type CityMap, readMap, SPOT, TeamDesk} from './teamDesk';

let town: CityMap;
beforeAll(async () => {
  town = await readMap();
});

const CLEAN = `id,placeId,name,lat,lng,accessible,floor
e1,w200,Tür am Hof,31.2278,121.4682,yes,-1
e2,w200,北门,31.2279,121.4683,no,0
`;

test.each<[string, string | Buffer]>([
  [
    'semicolons and decimal commas',
    CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['quoted decimal commas', CLEAN.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  [
    'UTF-16 and tabs',
    Buffer.from(
      `\uFEFF${CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
      'utf16le',
    ),
  ],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('-1\n', '-1\r')],
  [
    'other headings',
    CLEAN.replace(
      /.*/,
      'ID, Place ID ,NAME,Latitude,Longitude,Accessible,FLOOR',
    ),
  ],
  [
    'columns in another order',
    CLEAN.replace(/.+/g, line => line.split(',').reverse().join()),
  ],
  ['empty rows and columns', CLEAN.replace(/.+/g, ',$&,,\n,,,\n')],
  ['a title', `"Doors, spring survey; by id"\n\n${CLEAN}`],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['TRUE and FALSE', CLEAN.replace('yes', 'TRUE').replace('no', 'FALSE')],
  ['full-width digits', CLEAN.replace('31.2278', '３１．２２７８')],
  ['full-width letters', CLEAN.replace('yes', 'Ｙｅｓ')],
  ['1 and 0', CLEAN.replace('yes', '1').replace('no', '0')],
  ['a typeset minus and a decimal floor', CLEAN.replace('-1', '−1.0')],
  [
    "a column of the team's own",
    CLEAN.replace('floor', 'floor,#checked').replace('-1', '-1,May'),
  ],
])('a file with %s gives the same as a clean one', async (_, content) => {
  const clean = await new TeamDesk(town).import(CLEAN);
  expect(clean.doors('e1')).toMatchObject([
    {name: 'Tür am Hof', lat: 31.2278, access: 'yes', floor: -1},
  ]);
  expect((await new TeamDesk(town).import(content)).said).toEqual(clean.said);
});

test.each<[string | Buffer, string]>([
  [
    `id,placeId,floor,lat,lng\n${BEACON},w100,0,${SPOT}`,
    'is not the id of any facility or entrance or beacon. To add it',
  ],
  ['', ': The file is empty.'],
  [
    'e1,w200,Door',
    ': None of its first 30 rows is a header with the column id',
  ],
  [
    CLEAN.replace(SPOT, '121.4682,31.2278'),
    ', row 2, column lat: "121.4682" is not between -90 and 90. Are latitude and longitude swapped?',
  ],
  [
    CLEAN.replace('31.2279', '32.2279'),
    ', row 3, column lat: Latitude 32.2279, longitude 121.4683 is outside the city',
  ],
  [
    CLEAN.replace('31.2279', '312.279.000'),
    ', row 3, column lat: "312.279.000" is not a plain number',
  ],
  [CLEAN.replaceAll('.', ','), ', row 2, column H: "yes" is under no heading'],
  [
    `Title\n\n${CLEAN.replace('e2,w200', '\ne2,w999')}`,
    ', row 6, column placeId: "w999" is not the id of any place',
  ],
  [
    Buffer.from(CLEAN, 'latin1'),
    ', row 2, column name: "T\uFFFDr am Hof" is garbled',
  ],
  [CLEAN.replace('ü', 'Ã¼'), ', row 2, column name: "TÃ¼r am Hof" is garbled'],
  [
    CLEAN.replace('北门', 'åŒ—é—¨'),
    ', row 3, column name: "åŒ—é—¨" is garbled',
  ],
  [CLEAN.replace('北门', '??'), ', row 3, column name: "??" is garbled'],
  [
    CLEAN.replace('北门', '#NAME?'),
    ', row 3, column name: "#NAME?" is a spreadsheet\'s error',
  ],
  [
    CLEAN.replace('北门', '"North'),
    ', row 3, column name: A double quote is not closed',
  ],
  [CLEAN.replace('北门', 'x'.repeat(201)), 'is longer than 200 characters'],
  [
    CLEAN.replace('北门', 'main entrance on Market Square'),
    ', row 3, column name: Door n201 of w200 is called',
  ],
  [
    CLEAN.replace('yes', 'maybe'),
    ', row 2, column accessible: "maybe" is not yes or no',
  ],
  [
    CLEAN.replace('-1', '1.5'),
    ', row 2, column floor: "1.5" is not a plain whole number',
  ],
  [
    CLEAN.replace('accessible', 'acessible'),
    ', row 1, column acessible: No record has this column',
  ],
  [
    CLEAN.replace('floor', 'Latitude'),
    ', row 1, column Latitude: The header names this column twice',
  ],
  [
    'id,access\nw1320-door,yes',
    '"w1320-door" is only a guess at where a door is',
  ],
  [
    'id,access\nn9999999,no',
    ', row 2, column id: "n9999999" is not the id of any',
  ],
  [
    'id,placeId,name,lat,lng\ne1,w200,Door,31.2278,',
    ', row 2, column lng: No entrance has the id e1, and a new one needs: lng',
  ],
  [
    'id,access\nn102,no\nn102,limited',
    ', row 3, column access: 2.csv, row 2, gives n102 another access',
  ],
  [
    'id,access,accessible\nn102,no,yes',
    ', row 2, column accessible: "yes" contradicts access, which is no',
  ],
  [
    'id,stepFree\nn102,no',
    ', row 2, column stepFree: "no" contradicts the access',
  ],
  [
    'id,name,access\nn2,,no',
    ', row 2, column access: n2 is a facility that stands alone',
  ],
  [
    'record,id,stepFree\nplace,w100,no',
    ', row 2, column stepFree: This row is about a record of kind place',
  ],
  [
    `id,placeId,type,lat,lng\nf,w100,sauna,${SPOT}`,
    ', row 2, column type: "sauna" is not one of',
  ],
  [
    `id,placeId,announceText,lat,lng\n${BEACON}00000,w100,Foyer,${SPOT}`,
    ', row 2, column id: "5a3b',
  ],
])(
  'a wrong file is refused with its place and cause, and nothing changes (%#)',
  async (content, message) => {
    const desk = await new TeamDesk(town).import('id,note\nn105,Slow');
    const before = desk.city;
    const importing = desk.import('id,note\nn105,Quick', content);
    await expect(importing).rejects.toThrow(InputError);
    await expect(importing).rejects.toThrow(/^2\.csv/);
    await expect(importing).rejects.toThrow(message);
    expect(desk.city).toEqual(before);
  },
);

test('a column that no record has is skipped, and the summary says so', async () => {
  const desk = await new TeamDesk(town).import(
    'id,access,Remarks\nn102,no,Seen in May',
  );
  expect(desk.summary).toBe(
    '0 added, 1 corrected, 0 removed, 0 unchanged; column "Remarks" of 1.csv was not read',
  );
});

test.each(['Notes', 'remvoed', 'wheelchair', 'Access state'])(
  'the heading %s looks meant to be read, and is refused',
  async heading => {
    await expect(
      new TeamDesk(town).import(`id,${heading}\nn102,no`),
    ).rejects.toThrow(
      `column ${heading}: No record has this column. Rename it`,
    );
  },
);

test('swapped latitude and longitude are told by the city, where both are possible numbers', async () => {
  const desk = new TeamDesk({...town, bounds: [6, 50.7, 6.2, 50.8]});
  await expect(
    desk.import('id,name,lat,lng\np,Kiosk,6.08,50.77'),
  ).rejects.toThrow('latitude and longitude are swapped');
});

test('a name whose letters a code page has lost is no correction', async () => {
  const {id} = town.records.places.find(({name}) => name === 'Café Étoile')!;
  await expect(
    new TeamDesk(town).import(`id,name\n${id},Caf? ?toile`),
  ).rejects.toThrow('has lost letters');
});

test('a missing file, and one past the size limit, are refused', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'navmap-team-'));
  const file = path.join(folder, 'big.csv');
  const importing = () => new TeamDesk(town).importFiles([file]);
  await expect(importing()).rejects.toThrow('big.csv: The file cannot be read');
  writeFileSync(file, '');
  truncateSync(file, 65 * 2 ** 20);
  await expect(importing()).rejects.toThrow('65 MB, and the limit is 64 MB');
  rmSync(folder, {recursive: true});
});

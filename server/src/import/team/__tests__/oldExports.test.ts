import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';

import {dormantRecords} from '../dormantRecords';
import {exportRecords} from '../exportRecords';
import {noTeamRecords} from '../teamRecords';
import {BEACON, deskForEachTest, SPOT, TeamDesk} from './teamDesk';

let desk: TeamDesk;
deskForEachTest(fresh => (desk = fresh));

/** An export, open in a spreadsheet. */
function sheet() {
  const rows = parse(exportRecords(desk.map.records, desk.team), {
    bom: true,
    columns: true,
  });
  return {
    rows,
    row: id => rows.find(row => row.id === id),
    saved: (delimiter = ',') => stringify(rows, {header: true, delimiter}),
  };
}
const floors = () =>
  JSON.parse(exportRecords(desk.map.records, desk.team, 'indoor'));

const remap = (list, id, values) =>
  desk.changeMap(records =>
    Object.assign(
      records[list].find(one => one.id === id),
      values,
    ),
  );
const drop = (list, id) =>
  desk.changeMap(records => {
    records[list] = records[list].filter(one => one.id !== id);
  });
const renameRoom = (features, name) =>
  (features.find(({properties}) => properties.kind === 'room').properties.name =
    name);
const redrawMap = () =>
  desk.changeMap(({indoorMaps}) =>
    renameRoom(indoorMaps[0].floors[0].geojson.features, 'Remapped'),
  );

describe('an export from before a new map', () => {
  test('stores the edited cell, and none of the values, positions and records that the map has changed', async () => {
    const {row, saved} = sheet();
    remap('entrances', 'n102', {access: 'no', lat: 31.2301});
    remap('places', 'w100', {name: 'Central Library'});
    drop('facilities', 'n105');
    row('n102').note = 'Ring the bell';
    await desk.import(saved());
    const expected = noTeamRecords();
    expected.corrections.entrance.set('n102', {note: 'Ring the bell'});
    expect(desk.said).toEqual(expected);
    expect(desk.doors('n102')).toMatchObject([{access: 'no', lat: 31.2301}]);
    expect(desk.summary).toMatch(/^0 added, 1 corrected.*; 3 of the values/);
  });

  test('is still untouched once a spreadsheet has reworded and rounded its cells', async () => {
    const {rows, saved} = sheet();
    remap('entrances', 'n102', {access: 'no', lat: 31.2301});
    for (const row of rows) {
      row.lat &&= Number(row.lat).toFixed(4).replace('.', ',');
      row.lng &&= Number(row.lng).toExponential(5);
      row.floor &&= `${row.floor},0`;
      row.access = {yes: 'TRUE', no: 'FALSE'}[row.access] ?? row.access;
    }
    await desk.import(saved(';'));
    expect(desk.team).toEqual(noTeamRecords());
  });

  test('may hold text of the old map that is too long to type', async () => {
    remap('places', 'w100', {accessibilityNote: 'Ramp. '.repeat(200).trim()});
    const {saved} = sheet();
    remap('places', 'w100', {accessibilityNote: ''});
    expect((await desk.import(saved())).team).toEqual(noTeamRecords());
  });

  test('gives an edited place the time of the import', async () => {
    remap('places', 'w100', {updatedAt: '2020-01-01T00:00:00Z'});
    const {row, saved} = sheet();
    remap('places', 'w100', {updatedAt: '2021-01-01T00:00:00Z'});
    row('w100').name = 'Central Library';
    const start = new Date().toISOString();
    await desk.import(saved());
    expect(desk.place('w100').updatedAt >= start).toBe(true);
  });

  test.each([
    [
      'a value',
      () => remap('entrances', 'n102', {access: 'no'}),
      {access: 'limited'},
      'access: It was edited in this file, and has also changed to "no"',
    ],
    [
      'a position',
      () => remap('entrances', 'n102', {lat: 31.2301}),
      {lng: '121.4682'},
      'lat: It was edited in this file, and has also changed to "31.2301, ',
    ],
    [
      'a dropped record',
      () => drop('entrances', 'n102'),
      {access: 'limited'},
      'access: It was edited in this file, and the map no longer has the entrance n102',
    ],
  ])('is refused where both changed %s', async (_, newMap, edit, cause) => {
    const {rows, row, saved} = sheet();
    newMap();
    Object.assign(row('n102'), edit);
    await expect(desk.import(saved())).rejects.toThrow(
      `1.csv, row ${rows.indexOf(row('n102')) + 2}, column ${cause}`,
    );
  });

  test('leaves a floor that the map has redrawn, and is refused if it redraws it too', async () => {
    const file = floors();
    redrawMap();
    expect((await desk.import(file)).team).toEqual(noTeamRecords());
    renameRoom(file.features, 'Edited');
    await expect(desk.import(file)).rejects.toThrow(
      '1.geojson, feature 1, level: It was edited in this file, and has also changed',
    );
  });

  test("brings another installation the team's records alone, those out of use too", async () => {
    await desk.import(
      'id,note\nn102,Ring the bell\nn105,Slow',
      `id,placeId,announceText,lat,lng\n${BEACON},w200,Foyer,${SPOT}`,
    );
    const {saved} = sheet();
    remap('entrances', 'n102', {access: 'no'});
    drop('facilities', 'n105');
    drop('places', 'w200');
    const other = await new TeamDesk(desk.map).import(saved());
    expect(other.team).toEqual(desk.team);
    expect(dormantRecords(other.map.records, other.team)).toHaveLength(2);
  });
});

describe("an export from before a colleague's import", () => {
  test.each([
    ['corrected a value', 'id,note\nn105,Slow', 'id,access\nn102,no'],
    ['changed a correction', 'id,access\nn102,limited', 'id,access\nn102,no'],
    ['went back to the map', 'id,access\nn101,yes', 'id,access\nn101,no'],
    ['brought a record back', 'id,removed\nn102,yes', 'id,removed\nn102,no'],
    [
      'moved a record of the team',
      `id,name,lat,lng\nkiosk,Kiosk,${SPOT}`,
      'id,lat\nkiosk,31.2279',
    ],
    [
      'stopped a door serving a place',
      'id,placeId,name\nn301,w200,',
      'id,placeId,name,removed\nn301,w200,,yes',
    ],
  ])('undoes nothing where they %s', async (_, earlier, later) => {
    await desk.import(earlier);
    const {saved} = sheet();
    const {team} = await desk.import(later);
    await desk.import(saved());
    expect(desk.team).toEqual(team);
    expect(desk.summary).toContain('; 1 of the values');
  });

  test('keeps the floor that they drew', async () => {
    const [mine, theirs] = [floors(), floors()];
    renameRoom(theirs.features, 'Theirs');
    const {team} = await desk.import(theirs);
    expect(team.floors.size).toBe(1);
    expect((await desk.import('id', mine)).team).toEqual(team);
  });

  test('joins edits of different cells, and refuses two of one cell', async () => {
    const [mine, theirs] = [sheet(), sheet()];
    theirs.row('n102').access = 'no';
    await desk.import('id', theirs.saved());
    mine.row('n102').note = 'Ring the bell';
    await desk.import(mine.saved());
    expect(desk.doors('n102')).toMatchObject([
      {access: 'no', note: 'Ring the bell'},
    ]);
    mine.row('n102').access = 'limited';
    await expect(desk.import(mine.saved())).rejects.toThrow(
      'has also changed to "no"',
    );
  });
});

test('an edited export can be imported twice, but an edit undone in it is refused, not lost', async () => {
  const {row, saved} = sheet();
  row('n101').access = 'yes';
  const {team} = await desk.import(saved());
  expect((await desk.import(saved())).team).toEqual(team);
  row('n101').access = 'no';
  await expect(desk.import(saved())).rejects.toThrow(
    'column access: An earlier import of a file by this name changed it to "yes"',
  );
});

test('a later export updates the installation that took an earlier one', async () => {
  await desk.import('id,access\nn102,limited');
  const earlier = sheet().saved();
  const other = await new TeamDesk(desk.map).import(earlier);
  await desk.import('id,access\nn102,no');
  await other.import(sheet().saved());
  await other.import(earlier);
  expect(other.doors('n102')).toMatchObject([{access: 'no'}]);
});

test('a row that is copied and given a new id adds a whole record', async () => {
  const {rows, row, saved} = sheet();
  rows.push({...row('n102'), id: 'hatch', name: 'Hatch'});
  await desk.import(saved());
  expect(desk.doors('hatch')).toMatchObject([{placeId: 'w100', access: 'yes'}]);
});

test("a stamp in another record's row is refused, and a row with none is stored as it reads", async () => {
  const {row, saved} = sheet();
  remap('entrances', 'n102', {access: 'no'});
  row('n102').asExported = row('n101').asExported;
  await expect(desk.import(saved())).rejects.toThrow(
    'column asExported: It is not what the export wrote for n102',
  );
  row('n102').asExported = '';
  await desk.import(saved());
  expect(desk.doors('n102')).toMatchObject([{access: 'yes'}]);
});

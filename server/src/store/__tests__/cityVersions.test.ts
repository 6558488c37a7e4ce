import {randomBytes} from 'node:crypto';

import {sql} from 'kysely';

import {
  afterThisFile,
  describeOnEachDatabase,
  newStore,
  townFile,
  writeFile,
} from '../../__tests__/testServer';
import {importFiles} from '../../updates/importFiles';
import {writePart} from '../cityParts';
import {changeCity, readCity} from '../cityVersions';
import {openDatabase} from '../database';

describeOnEachDatabase('the stored city', engine => {
  let store, database;
  beforeEach(async () => {
    store = await newStore(engine, []);
    ({database} = store);
  });
  const change = parts => changeCity(database, () => parts);
  const run = statement => database.write(db => statement.execute(db));
  const partCount = async () =>
    (await run(sql`select id from city_parts`)).rows.length;

  test('a part of several chunks comes back as it was', async () => {
    const bytes = new Uint8Array(randomBytes(2_500_000));
    await change({map: {name: 'a\0字', bytes, lengths: Float64Array.of(0.1)}});
    const {map} = (await readCity(database)).parts;
    expect(Buffer.compare(map.bytes, bytes)).toBe(0);
    expect([map.name, ...map.lengths]).toEqual(['a\0字', 0.1]);
  });

  test('an import replaces its own part, keeps the others, and leaves no old one', async () => {
    const first = await change({map: ['old'], team: ['ours']});
    await change({map: ['new']});
    const {version, parts} = await readCity(database, first);
    expect([version, parts]).toEqual([2, {map: ['new'], team: ['ours']}]);
    expect(parts.team).toBe(first.parts.team);
    expect(await partCount()).toBe(2);
  });

  test("imports at the same time keep each other's work, and a reader sees whole cities", async () => {
    const other = await openDatabase(store);
    afterThisFile(other.close);
    const add =
      row =>
      ({parts: {team = []}}) => ({
        team: [...team, row],
        timetable: [team.length + 1],
      });
    let isImporting = true;
    const imports = Promise.all([
      changeCity(database, add('a')),
      changeCity(other, add('b')),
      changeCity(other, add('c')),
      change({map: ['map']}),
    ]).finally(() => (isImporting = false));
    while (isImporting) {
      const {team = [], timetable = [0]} = (await readCity(other)).parts;
      expect(timetable).toEqual([team.length]);
      await new Promise(setImmediate);
    }
    await imports;
    const {map, team} = (await readCity(database)).parts;
    expect([map, team.sort()]).toEqual([['map'], ['a', 'b', 'c']]);
    expect(await partCount()).toBe(3);
  });

  test('what a killed import left is cleared, but not what a running one is writing', async () => {
    await change({team: ['old but in use']});
    await writePart(database, ['killed']);
    await run(
      sql`update city_parts set created_at = '2020-01-01T00:00:00.000Z'`,
    );
    await writePart(database, ['running']);
    await change({map: ['new']});
    expect(await partCount()).toBe(3);
    expect((await readCity(database)).parts.team).toEqual(['old but in use']);
  });

  test('what a newer release wrote is refused by name', async () => {
    await change({map: ['map']});
    await run(sql`update city_parts set format = format + 1`);
    await expect(readCity(database)).rejects.toThrow(
      'imported by a newer navmap',
    );
    await run(
      sql`insert into kysely_migration values ('999-next', '2999-01-01')`,
    );
    await expect(openDatabase(store)).rejects.toThrow(
      'written by a newer navmap',
    );
  });

  test('one wrong file stores nothing of the import', async () => {
    await importFiles(database, [townFile('town.osm')]);
    const before = await readCity(database);
    const buses = townFile('buses.gtfs.zip');
    for (const [files, cause] of [
      [[buses, writeFile('cut.osm', '')], 'cut.osm: The file is empty'],
      [[buses, writeFile('places.csv', 'id,lat\nw1,north\n')], 'places.csv'],
      [[buses, 'doors.xlsx'], 'Save a spreadsheet as CSV'],
      [['a.osm', 'b.osm.pbf'], 'A city has one map'],
    ]) {
      await expect(importFiles(database, files)).rejects.toThrow(cause);
    }
    expect(await readCity(database, before)).toBe(before);
    expect(await partCount()).toBe(2);
  });

  test("the team's records need a map", async () => {
    await expect(
      importFiles(database, [townFile('beacons.csv')]),
    ).rejects.toThrow('Import a map');
  });
});

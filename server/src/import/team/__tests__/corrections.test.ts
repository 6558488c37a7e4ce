import {entranceSchema, facilitySchema, placeSchema} from '@navmap/core';

import {dormantRecords} from '../dormantRecords';
import {
  BEACON,
  type CityMap,
  deskForEachTest,
  SPOT,
  type TeamDesk,
  withDoorsById,
} from './teamDesk';

let town: CityMap;
let desk: TeamDesk;
deskForEachTest(fresh => {
  desk = fresh;
  town = fresh.map;
});

const NEW_PLACE = `id,name,lat,lng\nkiosk,Kiosk,${SPOT}`;

describe('places', () => {
  test('a blank cell leaves a value as it was, and (none) empties it', async () => {
    const before = desk.place('w100')!;
    await desk.import(
      'id,name,address,access,accessibilityNote\nw100,,,limited,(none)',
    );
    expect(desk.place('w100')).toEqual({
      ...before,
      access: 'limited',
      accessible: false,
      accessibilityNote: '',
      updatedAt: expect.any(String),
    });
    expect(desk.summary).toBe('0 added, 1 corrected, 0 removed, 0 unchanged');
  });

  test("a new place with the spec's columns gets an approximate door, until a real one is added", async () => {
    await desk.import(`id,name,address,lat,lng,category,buildingId,accessibilityNote,updatedAt
p1,Kiosk,Market Square 3,${SPOT},Fast food.,,Low counter,2026-01-02T03:04:05Z`);
    expect(desk.place('p1')).toEqual({
      id: 'p1',
      name: 'Kiosk',
      address: 'Market Square 3',
      lat: 31.2278,
      lng: 121.4682,
      category: 'fast_food',
      buildingId: null,
      access: 'unknown',
      accessible: false,
      accessibilityNote: 'Low counter',
      standalone: false,
      updatedAt: '2026-01-02T03:04:05Z',
    });
    expect(desk.doorsOf('p1')).toMatchObject([
      {approximate: true, access: 'unknown', lat: 31.2278},
    ]);
    await desk.import(
      `id,placeId,name,lat,lng,accessible,stepFree\ne1,p1,Hatch,${SPOT},TRUE,1`,
    );
    expect(desk.doorsOf('p1')).toMatchObject([
      {
        id: 'e1',
        approximate: false,
        access: 'yes',
        accessible: true,
        stepFree: true,
      },
    ]);
  });

  test("a real door takes the place of the map's approximate one, and may keep its id", async () => {
    const {id, placeId} = town.records.entrances.find(
      door => door.approximate,
    )!;
    await desk.import(
      `id,placeId,name,lat,lng\n${id},${placeId},Front door,${SPOT}`,
    );
    expect(desk.doorsOf(placeId)).toMatchObject([
      {id, name: 'Front door', approximate: false},
    ]);
  });

  test('a removed place takes its doors and facilities along, and can be brought back', async () => {
    await desk.import('id,removed\nw100,yes');
    expect([
      desk.place('w100'),
      desk.facility('n105'),
      ...desk.doorsOf('w100'),
    ]).toEqual([undefined, undefined]);
    await desk.import('id,removed\nw100,no');
    expect(withDoorsById(desk.city)).toEqual(withDoorsById(town.records));
  });

  test('files may come in any order, and importing them again changes nothing', async () => {
    const files = [
      `id,placeId,announceText,lat,lng\n${BEACON},kiosk,At the kiosk,${SPOT}`,
      NEW_PLACE,
    ];
    const {team} = await desk.import(...files);
    await desk.import(...files);
    expect(desk.team).toEqual(team);
    expect(desk.summary).toBe('0 added, 0 corrected, 0 removed, 2 unchanged');
  });
});

describe('doors', () => {
  const accessOf = (id: string) =>
    Object.fromEntries(desk.doors(id).map(door => [door.placeId, door.access]));

  test.each([
    ['access\nn102,no', 'no', false],
    ['accessible\nn102,FALSE', 'no', false],
    ['access\nn102,unknown', 'unknown', false],
    ['access,accessible,stepFree\nn102,limited,no,yes', 'limited', true],
  ])('id,%j leaves it %s', async (rest, access, stepFree) => {
    await desk.import(`id,${rest}`);
    expect(desk.doors('n102')).toMatchObject([
      {access, accessible: false, stepFree},
    ]);
  });

  test('a shared door is corrected for every place, whichever of them the row names', async () => {
    await desk.import('id,placeId,access\nn301,n305,no');
    expect(accessOf('n301')).toEqual({w300: 'no', n305: 'no', n306: 'no'});
  });

  test("the building's door never makes a place that is not accessible look accessible", async () => {
    await desk.import('id,access\nn305,no\nn303,yes');
    expect(accessOf('n301')).toEqual({w300: 'yes', n305: 'no', n306: 'yes'});
    expect(accessOf('n303')).toEqual({w300: 'yes', n305: 'no', n306: 'yes'});
    expect(desk.doors('n301')[0].placeId).toBe('w300');
  });

  test('a door can serve a further place, or stop serving one', async () => {
    await desk.import(
      NEW_PLACE,
      'id,placeId,removed\nn301,kiosk,\nn301,n306,yes',
    );
    expect(Object.keys(accessOf('n301'))).toEqual(['w300', 'n305', 'kiosk']);
    expect(desk.doorsOf('kiosk')).toMatchObject([{id: 'n301', shared: true}]);
  });

  test("a new place that names its building shares that building's doors, until a row says otherwise", async () => {
    await desk.import(
      'id,name,lat,lng,buildingId\ndesk,Desk,31.23,121.47,w100',
    );
    expect(desk.doorsOf('desk')).toMatchObject([
      {id: 'n101', access: 'no', shared: true},
      {id: 'n102', access: 'yes', shared: true},
    ]);
    await desk.import(
      'id,access\ndesk,no',
      'id,placeId,removed\nn101,desk,yes',
    );
    expect(desk.doorsOf('desk')).toMatchObject([{id: 'n102', access: 'no'}]);
  });

  test("a door removed in its owner's row is gone for all, and a place left with none gets an approximate one", async () => {
    await desk.import('id,placeId,removed\nn301,w300,yes\nn401,,yes');
    expect(desk.doors('n301')).toEqual([]);
    expect(desk.doorsOf('w400')).toMatchObject([
      {approximate: true, access: 'unknown'},
    ]);
  });

  test('a facility of type entrance is the door itself', async () => {
    await desk.import(
      'id,placeId,type,floor,accessible,note,editions\nn102,w100,entrance,,no,Ramp closed,both',
    );
    expect(desk.doors('n102')).toMatchObject([
      {access: 'no', note: 'Ramp closed'},
    ]);
    expect(desk.facility('n102')).toBeUndefined();
  });
});

describe('facilities and beacons', () => {
  test("a new facility is in its type's editions unless the row says otherwise", async () => {
    await desk.import(
      `id,placeId,type,lat,lng,editions\na,w200,parking,${SPOT},\nb,w200,Tactile path,${SPOT},\nc,w200,parking,${SPOT},blind|wheelchair`,
    );
    expect(['a', 'b', 'c'].map(id => desk.facility(id)!.editions)).toEqual([
      ['wheelchair'],
      ['blind'],
      ['blind', 'wheelchair'],
    ]);
  });

  test('the place and entrance of a stand-alone toilet follow it', async () => {
    await desk.import(`id,access,lat,lng\nn2,no,${SPOT}`);
    const expected = {access: 'no', accessible: false, lat: 31.2278};
    expect([
      desk.facility('n2'),
      desk.place('n2'),
      ...desk.doors('n2'),
    ]).toMatchObject([expected, expected, expected]);
    await desk.import('id,removed\nn2,1');
    expect([
      desk.facility('n2'),
      desk.place('n2'),
      ...desk.doors('n2'),
    ]).toEqual([undefined, undefined]);
  });

  test('a facility with no place gets one of its own, which can be named', async () => {
    await desk.import(
      `id,placeId,type,lat,lng,access\nwc,(none),toilet,${SPOT},yes`,
    );
    expect(placeSchema.parse(desk.place('wc'))).toMatchObject({
      name: 'Toilet',
      standalone: true,
      access: 'yes',
    });
    await desk.import('id,name\nwc,Toilet by the fountain');
    expect(entranceSchema.parse(desk.doors('wc')[0])).toMatchObject({
      name: 'Toilet by the fountain',
      approximate: false,
    });
    expect(facilitySchema.parse(desk.facility('wc')).placeId).toBe('wc');
  });

  test("a beacon's id is stored as phones report it", async () => {
    await desk.import(
      `id,placeId,floor,announceText,lat,lng\n5A3B1E700C1D4E5F8A9B7C6D5E4F3A2B+009+1,w100,-1,Cellar,${SPOT}`,
    );
    expect(desk.city.beacons).toEqual([
      {
        id: BEACON,
        placeId: 'w100',
        floor: -1,
        announceText: 'Cellar',
        lat: 31.2278,
        lng: 121.4682,
      },
    ]);
  });
});

describe('a new map', () => {
  test('corrections outlive it, and what was not corrected follows it', async () => {
    await desk.import('id,name,access\nn102,East entrance,no');
    desk.changeMap(({entrances}) =>
      Object.assign(
        entrances.find(({id}) => id === 'n102')!,
        {name: 'Garden door', lat: 31.2301},
      ),
    );
    expect(desk.doors('n102')).toMatchObject([
      {access: 'no', name: 'Garden door', lat: 31.2301},
    ]);
  });

  test('records whose subject it lacks are reported, and come back with it', async () => {
    await desk.import(
      'id,access\nn102,no',
      `id,placeId,announceText,lat,lng\n${BEACON},w100,Foyer,${SPOT}`,
    );
    const before = desk.city;
    desk.changeMap(records => {
      records.places = records.places.filter(({id}) => id !== 'w100');
      records.entrances = records.entrances.filter(
        ({placeId}) => placeId !== 'w100',
      );
    });
    expect([...desk.doors('n102'), ...desk.city.beacons]).toEqual([]);
    expect(dormantRecords(desk.map.records, desk.team)).toEqual([
      expect.stringContaining('entrance n102 is not in use'),
      expect.stringContaining('its place, w100, has gone'),
    ]);
    desk.map = town;
    expect(desk.city).toEqual(before);
    expect(dormantRecords(town.records, desk.team)).toEqual([]);
  });
});

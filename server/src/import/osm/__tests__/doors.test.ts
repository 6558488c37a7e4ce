import {buildOsmCity} from '../buildOsmCity';
import type {Tags} from '../extract';
import {building, library, line, node, recordsOf} from './tinyCity';
import {box, spotOf, tinyExtract} from './tinyExtract';

const door = (x: number, tags: Tags = {}) =>
  node(x, 0, {entrance: 'yes', ...tags});
const shop = (x: number, tags: Tags = {}) =>
  node(x, 5, {shop: 'books', name: `Shop ${x}`, ...tags});
const libraryDoors = (...nodes: ReturnType<typeof node>[]) =>
  recordsOf({nodes, ways: [library()]}).entrances;
const inBuilding = (...nodes: ReturnType<typeof node>[]) =>
  recordsOf({nodes, ways: [building()]}).entrances;
const pairs = (entrances: {placeId: string; id: string}[]) =>
  entrances.map(({placeId, id}) => `${placeId} ${id}`).sort();

describe("which doors are a place's", () => {
  it.each<Tags>([
    ...[
      'exit',
      'emergency',
      'service',
      'garage',
      'staircase',
      'home',
      'no',
    ].map(entrance => ({entrance})),
    {access: 'private'},
    {access: 'no'},
    {'addr:flats': '1-8'},
    {amenity: 'parking_entrance'},
  ])('never one with %j', tags => {
    expect(libraryDoors(door(10, tags))).toMatchObject([
      {id: 'w1-door', approximate: true},
    ]);
  });

  it('none of a building that holds no place', () => {
    expect(inBuilding(door(10, {wheelchair: 'yes'}))).toEqual([]);
  });

  it("the building's, named so, after the owner's record", () => {
    expect(libraryDoors(door(10, {entrance: 'main'}), shop(5))).toMatchObject([
      {
        id: 'n1',
        placeId: 'w1',
        shared: false,
        name: 'Main entrance on High Street',
      },
      {
        id: 'n1',
        placeId: 'n2',
        shared: true,
        name: "Building's main entrance on High Street",
      },
    ]);
  });

  it("not a door that is another shop, or another shop's", () => {
    const entrances = inBuilding(
      door(10, {shop: 'kiosk', name: 'Kiosk'}),
      door(20),
      door(30, {entrance: 'shop'}),
      shop(5),
      shop(32),
    );
    expect(pairs(entrances)).toEqual(['n1 n1', 'n4 n2', 'n5 n2', 'n5 n3']);
  });

  it('not the door of the next house number', () => {
    const number = (value: string) => ({
      'addr:street': 'High Street',
      'addr:housenumber': value,
    });
    expect(
      pairs(
        inBuilding(
          door(10, number('1')),
          door(30, number('3')),
          shop(28, number('3')),
        ),
      ),
    ).toEqual(['n3 n2']);
  });

  it('not those of the houses that a square is drawn along', () => {
    const square = line(
      {place: 'square', name: 'Market'},
      [0, 0],
      [10, 0],
      [40, 0],
      [40, -30],
      [0, -30],
      [0, 0],
    );
    expect(
      pairs(
        recordsOf({nodes: [door(10)], ways: [square, building()]}).entrances,
      ),
    ).toEqual(['w1 w1-door']);
  });

  it("for a railway station on its tracks, its building's", () => {
    const {entrances} = recordsOf({
      nodes: [door(10), node(20, 50, {railway: 'station', name: 'Central'})],
      ways: [building({building: 'train_station'})],
    });
    expect(pairs(entrances)).toEqual(['n2 n1']);
  });

  it("for a metro station, its stop area's and not those of the building above", () => {
    const extract = tinyExtract({
      nodes: [
        door(10),
        node(20, 10, {railway: 'station', station: 'subway', name: 'Deep'}),
        node(60, -5, {railway: 'subway_entrance', ref: 'A'}),
      ],
      ways: [building(), line({highway: 'path'}, [0, -10], [90, -10])],
    });
    extract.relations.push({
      id: 1,
      tags: {public_transport: 'stop_area'},
      members: [2, 3].map(id => ({type: 'node', id, role: ''})),
    });
    expect(buildOsmCity(extract).records.entrances).toMatchObject([
      {id: 'n3', placeId: 'n2', name: 'Entrance A'},
    ]);
  });
});

describe('what a door claims', () => {
  it.each<[Tags, string, boolean, string]>([
    [{}, 'unknown', false, ''],
    [{wheelchair: 'yes'}, 'yes', true, ''],
    [{wheelchair: 'limited'}, 'limited', false, ''],
    [{wheelchair: 'no'}, 'no', false, ''],
    [{step_count: '0'}, 'unknown', true, ''],
    [{step_count: '3'}, 'no', false, '3 steps.'],
    [{step_count: '3', ramp: 'yes'}, 'unknown', false, '3 steps.'],
    [
      {step_count: '3', ramp: 'yes', 'ramp:stroller': 'yes'},
      'no',
      false,
      '3 steps.',
    ],
    [{step_count: '1', wheelchair: 'yes'}, 'limited', false, '1 step.'],
    [
      {step_count: '2', wheelchair: 'yes', 'ramp:wheelchair': 'yes'},
      'yes',
      true,
      '2 steps. Has a wheelchair ramp.',
    ],
    [
      {automatic_door: 'button', width: '0.9'},
      'unknown',
      false,
      'Opens with a button. Width 0.9 m.',
    ],
  ])('%j is %s', (tags, access, stepFree, note) => {
    expect(libraryDoors(door(10, tags))).toMatchObject([
      {access, accessible: access === 'yes', stepFree, note},
    ]);
  });

  it('takes no access from its place', () => {
    const {entrances} = recordsOf({
      nodes: [door(10)],
      ways: [library({wheelchair: 'yes'})],
    });
    expect(entrances).toMatchObject([{access: 'unknown', stepFree: false}]);
  });

  it('never makes a place look better than it is marked, and is listed first as it is', () => {
    const entrances = inBuilding(
      door(10, {wheelchair: 'yes'}),
      shop(5, {wheelchair: 'no'}),
      shop(6, {wheelchair: 'limited'}),
      shop(7),
    );
    expect(entrances).toMatchObject([
      {placeId: 'n4', access: 'yes', stepFree: true},
      {
        placeId: 'n2',
        access: 'no',
        accessible: false,
        stepFree: false,
        note: expect.stringContaining('this place is marked not accessible'),
      },
      {placeId: 'n3', access: 'limited', accessible: false},
    ]);
  });
});

describe("doors' names", () => {
  const names = (...nodes: ReturnType<typeof node>[]) =>
    libraryDoors(...nodes).map(({name}) => name);

  it('are the mapped name or ref, else kind and street', () => {
    expect(
      names(
        door(10, {entrance: 'main', name: 'Lion Gate'}),
        door(20, {ref: 'B'}),
        door(30),
      ),
    ).toEqual(['Lion Gate', 'Entrance B', 'Side entrance on High Street']);
  });

  it('give the side where no street is near', () => {
    const {entrances} = recordsOf({
      nodes: [node(20, 80, {entrance: 'yes'})],
      ways: [{...library(), line: box(0, 80, 40, 100, [20])}],
    });
    expect(entrances[0].name).toBe('Entrance on the south side');
  });

  it('never read alike', () => {
    expect(names(door(10), door(20))).toEqual([
      'Entrance on High Street, left-hand door',
      'Entrance on High Street, right-hand door',
    ]);
    expect(
      names(
        door(10, {ref: 'A'}),
        door(20, {ref: 'A'}),
        door(30, {ref: 'A'}),
      )[1],
    ).toBe('Entrance A, middle door');
  });
});

describe('a place with no mapped door', () => {
  it('is reached by the concourse under a station, and by the street door in any other cellar', () => {
    const wayIn = (kind: string) =>
      recordsOf({
        nodes: [shop(25, {level: '-1'}), door(10)],
        ways: [
          building({building: kind}),
          line({highway: 'footway', level: '-1'}, [5, 8], [35, 8]),
        ],
      }).entrances;
    const [spot] = wayIn('train_station');
    expect(spot).toMatchObject({approximate: true, floor: -1});
    expect(spotOf(spot).map(Math.round)).toEqual([25, 8]);
    expect(wayIn('retail')).toMatchObject([{approximate: false, shared: true}]);
  });

  it('gets an approximate one of unknown access, outside the wall in front of it', () => {
    const [entrance] = inBuilding(shop(25, {wheelchair: 'yes'}));
    expect(entrance).toMatchObject({
      id: 'n1-door',
      approximate: true,
      access: 'unknown',
      accessible: false,
      stepFree: false,
    });
    expect(spotOf(entrance)).toEqual([
      expect.closeTo(25, 1),
      expect.closeTo(-0.5, 1),
    ]);
  });

  it('does not get it on a side that is fenced off from the street', () => {
    const {entrances} = recordsOf({
      ways: [
        library(),
        line({barrier: 'fence'}, [-50, -5], [90, -5]),
        line({highway: 'footway'}, [0, 40], [40, 40]),
      ],
    });
    expect(spotOf(entrances[0])[1]).toBeCloseTo(20.5, 1);
  });

  it('gets it at the railing, if it is a fountain behind one', () => {
    const railing = {highway: 'pedestrian', barrier: 'fence'};
    const {entrances} = recordsOf({
      ways: [
        {line: box(10, 30, 14, 34), tags: {amenity: 'fountain', name: 'Well'}},
        {line: box(8, 27, 17, 37), tags: railing},
      ],
    });
    expect(spotOf(entrances[0])[0]).toBeCloseTo(8, 1);
  });

  it('gets it on the street of its address', () => {
    const corner = {
      ...library({'addr:street': 'Mill Lane'}),
      line: box(70, 0, 88, 18),
    };
    expect(spotOf(recordsOf({ways: [corner]}).entrances[0])[0]).toBeCloseTo(
      88.5,
      1,
    );
  });

  it('gets it on the nearest path if it is mapped on the tracks', () => {
    const {entrances} = recordsOf({
      nodes: [node(0, 50, {railway: 'halt', name: 'Halt'})],
    });
    expect(spotOf(entrances[0])[1]).toBeCloseTo(-10, 1);
  });
});

import type {Tags} from '../extract';
import {building, library, line, node, recordsOf} from './tinyCity';
import {box, spotOf, type TinyMap} from './tinyExtract';

const facilitiesOf = (map: TinyMap) => recordsOf(map).facilities;
const idsOf = (map: TinyMap) => facilitiesOf(map).map(({id}) => id);
const toilet = (tags: Tags = {}) => node(5, 5, {amenity: 'toilets', ...tags});

describe('toilets', () => {
  it('gives one that stands alone a place and an entrance on the spot', () => {
    const {places, entrances, facilities} = recordsOf({
      nodes: [toilet({wheelchair: 'yes'})],
    });
    const {lat, lng} = facilities[0];
    expect(facilities).toMatchObject([
      {
        id: 'n1',
        placeId: 'n1',
        accessible: true,
        editions: ['blind', 'wheelchair'],
      },
    ]);
    expect(places).toMatchObject([
      {
        id: 'n1',
        name: 'Toilet on High Street',
        category: 'toilet',
        standalone: true,
      },
    ]);
    expect(entrances).toMatchObject([
      {id: 'n1', placeId: 'n1', lat, lng, approximate: false},
    ]);
  });

  it('leads to the door of a toilet block, not through its wall', () => {
    const {entrances} = recordsOf({
      nodes: [node(10, 0, {entrance: 'yes'})],
      ways: [building({amenity: 'toilets'})],
    });
    expect(spotOf(entrances[0])).toEqual([
      expect.closeTo(10, 1),
      expect.closeTo(0, 1),
    ]);
  });

  it('lets one in a park be navigated to', () => {
    const park = {
      line: box(0, 0, 90, 90),
      tags: {leisure: 'park', name: 'Park'},
    };
    expect(facilitiesOf({nodes: [toilet()], ways: [park]})[0].placeId).toBe(
      'n1',
    );
  });

  it('keeps floor and hours as data, and puts fee and key in the note', () => {
    const tags = {
      level: '-1',
      fee: 'yes',
      charge: '1 EUR',
      centralkey: 'eurokey',
      opening_hours: 'Mo-Fr 08:00-18:00; PH off',
    };
    expect(
      facilitiesOf({nodes: [toilet(tags)], ways: [library()]}),
    ).toMatchObject([
      {
        placeId: 'w1',
        floor: -1,
        note: 'Fee: 1 EUR. Opens with a Euro key.',
        openingHours: tags.opening_hours,
      },
    ]);
  });

  it.each<[Tags, string[]]>([
    [{'toilets:wheelchair': 'yes'}, ['yes']],
    [{'toilets:wheelchair': 'no'}, ['no']],
    [{toilets: 'yes', wheelchair: 'yes'}, ['unknown']],
    [{toilets: 'no', 'toilets:wheelchair': 'no'}, []],
    [{'toilets:wheelchair': 'yes', 'toilets:access': 'private'}, []],
  ])('reads %j on a place as %j', (tags, states) => {
    expect(facilitiesOf({ways: [library(tags)]})).toMatchObject(
      states.map(access => ({id: 'w1-toilet', placeId: 'w1', access})),
    );
  });

  it('has one that is both tagged on its place and mapped inside it once', () => {
    const tagged = {'toilets:wheelchair': 'yes'};
    expect(
      facilitiesOf({nodes: [toilet()], ways: [library(tagged)]}),
    ).toMatchObject([{id: 'n1', access: 'yes'}]);
    const cafe = (x: number, tags = {}) =>
      node(x, 8, {amenity: 'cafe', ...tags});
    expect(
      facilitiesOf({
        nodes: [toilet(), cafe(8, tagged), cafe(35)],
        ways: [building()],
      }),
    ).toMatchObject([{id: 'n1', placeId: 'n2'}]);
  });

  it('does not guess which of several mapped ones is the accessible one', () => {
    const facilities = facilitiesOf({
      nodes: [
        toilet({level: '0'}),
        node(9, 9, {amenity: 'toilets', level: '1'}),
      ],
      ways: [library({'toilets:wheelchair': 'yes'})],
    });
    expect(facilities.map(({id, access}) => `${id} ${access}`)).toEqual([
      'n1 unknown',
      'n2 unknown',
      'w1-toilet yes',
    ]);
  });

  it('has one drawn as a room and a node once, and one on the floor above too', () => {
    const room = (level: string) => ({
      line: box(0, 0, 9, 9),
      tags: {indoor: 'room', room: 'toilets', level},
    });
    expect(
      idsOf({nodes: [toilet({level: '0'})], ways: [room('0'), room('1')]}),
    ).toEqual(['n1', 'w2']);
  });
});

describe('lifts', () => {
  const LIFT = {highway: 'elevator'};

  it('counts nodes, lines and outlines, of unknown access unless tagged', () => {
    expect(
      facilitiesOf({
        nodes: [node(0, 0, {...LIFT, level: '-1-2'})],
        ways: [
          {line: box(20, 0, 22, 2), tags: {...LIFT, wheelchair: 'yes'}},
          line(LIFT, [40, 0], [42, 0]),
        ],
      }),
    ).toMatchObject([
      {id: 'w1', access: 'yes'},
      {id: 'w2', access: 'unknown'},
      {id: 'n1', access: 'unknown', floor: null, note: 'Floors minus 1 to 2.'},
    ]);
  });

  it('has a shaft drawn on each floor once, under the id of its node, and the one next to it too', () => {
    const outline = (west: number, level: string) => ({
      line: box(west, 0, west + 2, 2),
      tags: {...LIFT, level},
    });
    expect(
      facilitiesOf({
        nodes: [node(1, 1, LIFT)],
        ways: [outline(0, '0'), outline(0, '2'), outline(2, '0')],
      }),
    ).toMatchObject([{id: 'n1', note: 'Floors 0 and 2.'}, {id: 'w3'}]);
  });
});

describe('ramps', () => {
  const stairs = (tags: Tags) =>
    line({highway: 'steps', ...tags}, [0, 0], [0, 4]);
  const slope = (tags: Tags, metres = 10) =>
    line({highway: 'footway', incline: '6%', ...tags}, [3, 0], [3, metres]);

  it.each<[Tags, string[]]>([
    [{'ramp:wheelchair': 'yes', wheelchair: 'no'}, ['yes']],
    [{ramp: 'yes'}, ['unknown']],
    [{ramp: 'yes', 'ramp:stroller': 'yes'}, []],
    [{ramp: 'yes', 'ramp:bicycle': 'yes'}, []],
    [{ramp: 'yes', 'ramp:wheelchair': 'no'}, []],
    [{ramp: 'no'}, []],
  ])('reads %j on stairs as %j', (tags, states) => {
    expect(
      facilitiesOf({ways: [stairs(tags)]}).map(({access}) => access),
    ).toEqual(states);
  });

  it('puts one beside stairs at their foot', () => {
    const [ramp] = facilitiesOf({
      ways: [stairs({ramp: 'yes', incline: 'down'})],
    });
    expect(spotOf(ramp)[1]).toBeCloseTo(4, 1);
  });

  it('has one that is tagged on stairs and drawn beside them once', () => {
    expect(
      facilitiesOf({
        ways: [stairs({ramp: 'separate'}), slope({wheelchair: 'yes'})],
      }),
    ).toMatchObject([
      {id: 'w2', type: 'ramp', access: 'yes', note: 'Slope 6%.'},
    ]);
  });

  it('takes no hill or plain slope for a ramp', () => {
    expect(idsOf({ways: [slope({wheelchair: 'yes'}, 150), slope({})]})).toEqual(
      [],
    );
  });

  it('gives one that leads to a door to its place, once', () => {
    const facilities = facilitiesOf({
      nodes: [node(10, 0, {entrance: 'yes', 'ramp:wheelchair': 'yes'})],
      ways: [
        library(),
        line({highway: 'footway', 'ramp:wheelchair': 'yes'}, [10, -8], [10, 0]),
      ],
    });
    expect(facilities).toMatchObject([{id: 'w2', placeId: 'w1'}]);
  });
});

describe('parking', () => {
  const carPark = (tags: Tags) => ({
    line: box(0, 0, 50, 50),
    tags: {amenity: 'parking', ...tags},
  });
  const bay = node(5, 5, {amenity: 'parking_space', parking_space: 'disabled'});

  it('counts a car park with accessible spaces, for the wheelchair edition', () => {
    expect(
      facilitiesOf({ways: [carPark({'capacity:disabled': '2'})]}),
    ).toMatchObject([
      {
        id: 'w1',
        access: 'yes',
        note: '2 accessible spaces.',
        editions: ['wheelchair'],
      },
    ]);
  });

  it('counts the bays in place of their car park', () => {
    expect(
      facilitiesOf({
        nodes: [bay],
        ways: [carPark({'capacity:disabled': '1', name: 'P1'})],
      }),
    ).toMatchObject([{id: 'n1', placeId: 'w1'}]);
  });

  it('takes a bay that is closed to everyone else for public', () => {
    expect(
      idsOf({
        nodes: [
          node(5, 5, {
            amenity: 'parking_space',
            access: 'no',
            'access:disabled': 'designated',
          }),
        ],
      }),
    ).toEqual(['n1']);
  });

  it('leaves out a car park with none, and a bay in a private one', () => {
    expect(
      idsOf({ways: [carPark({'capacity:disabled': '0', wheelchair: 'yes'})]}),
    ).toEqual([]);
    expect(idsOf({nodes: [bay], ways: [carPark({access: 'private'})]})).toEqual(
      [],
    );
  });
});

describe('tactile paths', () => {
  const PAVED = {highway: 'footway', tactile_paving: 'yes'};

  it('merges a connected run into one, for the blind edition', () => {
    const ways = [
      line(PAVED, [0, 0], [30, 0]),
      line(PAVED, [50, 0], [30, 0]),
      line(PAVED, [60, 0], [65, 0]),
    ];
    expect(facilitiesOf({ways})).toMatchObject([
      {
        id: 'w1',
        note: 'About 50 metres long.',
        editions: ['blind'],
        access: 'unknown',
      },
      {id: 'w3'},
    ]);
  });

  it('has the two kerbs of a crossing once', () => {
    const kerb = (y: number) =>
      node(0, y, {barrier: 'kerb', tactile_paving: 'yes'});
    const crossing = line(
      {highway: 'footway', footway: 'crossing'},
      [0, -5],
      [0, -15],
    );
    expect(
      facilitiesOf({nodes: [kerb(-5), kerb(-15)], ways: [crossing]}),
    ).toMatchObject([{note: 'At a crossing.'}]);
  });

  it('leaves out paving that misleads', () => {
    expect(
      idsOf({
        ways: [line({...PAVED, tactile_paving: 'incorrect'}, [0, 0], [9, 0])],
      }),
    ).toEqual([]);
  });
});

it('counts reception desks and information offices, and not signs', () => {
  const information = (x: number, kind: string) =>
    node(x, 50, {tourism: 'information', information: kind, name: 'Info'});
  expect(
    facilitiesOf({
      nodes: [
        node(5, 5, {amenity: 'reception_desk'}),
        information(0, 'office'),
        information(9, 'board'),
      ],
      ways: [library()],
    }),
  ).toMatchObject([
    {id: 'n1', type: 'service_desk', placeId: 'w1'},
    {id: 'n2-service_desk', placeId: 'n2'},
  ]);
});

it.each<Tags>([
  {amenity: 'toilets'},
  {highway: 'elevator'},
  {amenity: 'reception_desk'},
  {tactile_paving: 'yes'},
])('leaves out a private %j', tags => {
  expect(idsOf({nodes: [node(0, 0, tags)]})).toEqual(['n1']);
  expect(idsOf({nodes: [node(0, 0, {...tags, access: 'private'})]})).toEqual(
    [],
  );
});

it('gives two facilities on one element their own ids', () => {
  const stairs = line(
    {highway: 'steps', ramp: 'yes', tactile_paving: 'yes'},
    [0, 0],
    [0, 4],
  );
  expect(recordsOf({ways: [stairs]}).places.map(({id}) => id)).toEqual([
    'w1',
    'w1-tactile_path',
  ]);
});

import type {Tags} from '../extract';
import {building, library, line, node, recordsOf, tinyCity} from './tinyCity';
import {spotOf} from './tinyExtract';

const numbered = (number: string, tags: Tags = {}) => ({
  'addr:street': 'High Street',
  'addr:housenumber': number,
  ...tags,
});

function placesOf(category: RegExp, ...given: Parameters<typeof tinyCity>) {
  const {places, entrances} = tinyCity(...given).records;
  return places
    .filter(place => category.test(place.category))
    .map(place => ({
      ...place,
      doors: entrances.filter(({placeId}) => placeId === place.id),
    }));
}
const rounded = spot =>
  spotOf(spot).map(metres => Math.round(metres * 2) / 2 + 0);

describe('a house', () => {
  const housesOf = (...given) => placesOf(/address/, ...given);

  it('ends at its own door, be that private, and never at an exit or a shop', () => {
    expect(
      housesOf({
        nodes: [
          node(10, 0, {entrance: 'home', access: 'private', step_count: '2'}),
          node(20, 0, {entrance: 'exit'}),
          node(30, 0, {entrance: 'yes', shop: 'bakery', name: 'Crumbs'}),
        ],
        ways: [building(numbered('7'))],
      }),
    ).toMatchObject([
      {
        id: 'w1-address',
        name: 'High Street 7',
        doors: [{id: 'n1', access: 'no', stepCount: 2}],
      },
    ]);
  });

  it('in a block has the door with its number, or the one nearest its node', () => {
    const houses = housesOf({
      nodes: [
        node(10, 0, numbered('1', {entrance: 'staircase'})),
        node(30, 0, {entrance: 'yes'}),
        node(31, 5, numbered('3')),
        node(21, 15, numbered('5')),
      ],
      ways: [building()],
    });
    expect(houses.map(({doors}) => doors.map(({id}) => id))).toEqual([
      ['n1'],
      ['n2'],
      ['n4-address-door'],
    ]);
    expect(rounded(houses[2].doors[0])).toEqual([21.5, -0.5]);
  });

  it('is there once, and not where only a named place has the address', () => {
    const names = map => housesOf(map).map(({name}) => name);
    expect(
      names({
        nodes: [node(5, 5, numbered('7'))],
        ways: [building(numbered('7'))],
      }),
    ).toEqual(['High Street 7']);
    expect(names({ways: [library(numbered('7'))]})).toEqual([]);
  });

  it('takes its street from a relation', () => {
    const street = {
      id: 1,
      tags: {type: 'associatedStreet', name: 'High Street'},
      members: [{type: 'way', id: 1, role: 'house'}],
    };
    expect(
      housesOf({ways: [building({'addr:housenumber': '7'})]}, [street]),
    ).toMatchObject([{name: 'High Street 7'}]);
  });

  it.each([
    ['even', '2', '8', {4: 10, 6: 20}],
    ['all', '9', '6', {8: 10, 7: 20}],
    ['alphabetic', '5', '5c', {'5a': 10, '5b': 20}],
    ['odd', '1', '4', {}],
    ['all', '1', '90000', {}],
  ])('is interpolated: %s from %s to %s', (rule, from, to, expected) => {
    const between = housesOf({
      nodes: [node(0, 0, numbered(from)), node(30, 0, numbered(to))],
      ways: [line({'addr:interpolation': rule}, [0, 0], [30, 0])],
    }).slice(2);
    expect(
      Object.fromEntries(
        between.map(house => [house.name.split(' ').at(-1), rounded(house)[0]]),
      ),
    ).toEqual(expected);
  });
});

it('a street is one place however it is cut, and a namesake far away is another', () => {
  const road = {highway: 'residential', name: 'Elm Road'};
  const streets = placesOf(/street/, {
    ways: [
      line(road, [0, 50], [50, 50]),
      line(road, [50, 50], [90, 50]),
      line(road, [0, 500], [50, 500]),
    ],
  });
  expect(streets.map(({id}) => id)).toEqual([
    'w1-street',
    'w3-street',
    'w901-street',
    'w902-street',
  ]);
});

describe('a stop', () => {
  const pole = {highway: 'bus_stop', name: 'Library'};
  const route = (id: number, to: string, ...stops: [number, string][]) => ({
    id,
    tags: {type: 'route', route: 'bus', to},
    members: [...stops, [999, 'platform']].map(([ref, role]) => ({
      type: 'node',
      id: ref,
      role,
    })),
  });

  it('is there once for each side, with its direction, and is reached at its pole', () => {
    const stops = placesOf(
      /_stop/,
      {
        nodes: [
          node(10, -4, pole),
          node(10, -16, pole),
          node(10, -10, {
            public_transport: 'stop_position',
            bus: 'yes',
            name: 'Library',
          }),
        ],
        ways: [
          line({highway: 'platform', wheelchair: 'yes'}, [0, -5], [20, -5]),
        ],
      },
      [
        route(1, 'Zoo', [3, 'stop'], [1, 'platform']),
        route(2, 'Harbour', [3, 'stop'], [2, 'platform']),
      ],
    );
    expect(stops).toMatchObject([
      {
        towards: 'Zoo',
        address: 'North side of High Street',
        access: 'yes',
        doors: [{approximate: false}],
      },
      {
        towards: 'Harbour',
        address: 'South side of High Street',
        access: 'unknown',
      },
    ]);
    expect(stops.map(({doors}) => rounded(doors[0]))).toEqual([
      [10, -4],
      [10, -16],
    ]);
  });

  it('that is mapped only on the road claims no side', () => {
    expect(
      placesOf(/_stop/, {
        nodes: [node(100, -10, {railway: 'tram_stop', name: 'Mill'})],
      }),
    ).toMatchObject([{category: 'tram_stop', doors: [{approximate: true}]}]);
  });
});

it('a place has its phone, hours and other names, and a door its kind', () => {
  const {places, entrances} = recordsOf({
    nodes: [
      node(10, 0, {
        entrance: 'main',
        door: 'sliding',
        automatic_door: 'button',
        'addr:housenumber': '4',
      }),
    ],
    ways: [
      library({
        'contact:phone': '+49 241 1234; +49 241 99',
        opening_hours: 'Mo 10:00-12:00',
        alt_name: 'Books;Reading Room',
        'name:de': 'Bücherei',
        'name:etymology': 'Latin',
      }),
    ],
  });
  expect(places[0]).toMatchObject({
    phone: '+49 241 1234',
    openingHours: 'Mo 10:00-12:00',
    otherNames: ['Books', 'Reading Room', 'Bücherei'],
  });
  expect(entrances).toMatchObject([
    {doorKind: 'sliding', opens: 'button', houseNumber: '4'},
  ]);
});

it.each([
  [{highway: 'crossing'}, {crossing: 'zebra'}, ['zebra']],
  [
    {
      highway: 'crossing',
      crossing: 'traffic_signals',
      'traffic_signals:sound': 'yes',
    },
    {},
    ['sound'],
  ],
  [{crossing: 'no'}, {}, []],
])(
  'a crossing with %j on its node and %j on its way is %j',
  (onNode, onWay, kinds) => {
    const {crossings} = recordsOf({
      nodes: [node(100, -10, onNode)],
      ways: [
        line(
          {highway: 'footway', footway: 'crossing', ...onWay},
          [95, -15],
          [100, -10],
          [105, -5],
        ),
      ],
    });
    expect(crossings.map(({kind}) => kind)).toEqual(kinds);
  },
);

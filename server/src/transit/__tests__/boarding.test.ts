import {STOP_TIMES, tinyFeed} from '../../import/gtfs/__tests__/tinyFeed';
import {createBusService} from '../createBusService';
import {NO_FEED} from './liveFeed';
import {
  answerAt,
  at,
  busesAt,
  due,
  late,
  trip,
  update,
  vehicle,
} from './tinyLine';

const STATION = {
  'agency.txt': 'agency_id,agency_timezone\ncity,Europe/Berlin',
  'stops.txt': `stop_id,stop_name,tts_stop_name,stop_lat,stop_lon,parent_station,wheelchair_boarding
S,Hbf,Hauptbahnhof,50,6,,2
A,,,50.000,6,S,0
B,Bridge,,50.001,6,S,1
C,St Ann St,Saint Ann Street,50.004,6,,
D,Docks,,50.005,6,,7
E,Elms,,50.006,6,,`,
};

test("a stop has its own access and spoken name, or else its station's", async () => {
  const {stops} = createBusService(await tinyFeed(STATION), NO_FEED).stopsNear({
    lat: 50,
    lng: 6,
  });
  expect(stops.map(({access, spokenName}) => [access, spokenName])).toEqual([
    ['no', 'Hauptbahnhof'],
    ['yes', undefined],
    ['unknown', 'Saint Ann Street'],
    ['unknown', undefined],
  ]);
});

test.each([
  ['', 'NO_VALUE', 'unknown'],
  ['1', 'NO_VALUE', 'yes'],
  ['2', 'NO_VALUE', 'no'],
  ['1', 'WHEELCHAIR_INACCESSIBLE', 'no'],
  ['2', 'WHEELCHAIR_ACCESSIBLE', 'yes'],
  ['1', 'UNKNOWN', 'unknown'],
])(
  'a bus with wheelchair_accessible %j and a live %s has access %s',
  async (planned, wheelchairAccessible, access) => {
    const timetable = await tinyFeed({
      'trips.txt': `route_id,service_id,trip_id,wheelchair_accessible\nr,daily,t,${planned}`,
    });
    const bus = {vehicle: {wheelchairAccessible}};
    for (const entity of [update([late('B', 0)], bus), vehicle(20, bus)]) {
      expect(busesAt('B', '10:01', [entity], {timetable})).toMatchObject([
        {access},
      ]);
    }
  },
);

test.each([
  [3, 0, undefined],
  [3, 2, 'book'],
  [3, 3, 'hail'],
  [712, 0, 'school'],
  [713, 0, undefined],
  [715, 0, 'book'],
])(
  'route type %d with pickup_type %d is marked %s',
  async (type, pickup, boarding) => {
    const timetable = await tinyFeed({
      'routes.txt': `route_id,route_type\nr,${type}`,
      'stop_times.txt': `${STOP_TIMES},pickup_type\nt,10:00,,A,1,${pickup}\nt,10:05,,B,2,`,
    });
    expect(busesAt('A', '09:50', [], {timetable})[0].boarding).toBe(boarding);
  },
);

describe('a bus that will not pick her up', () => {
  const atB = (more: object) => [update([{...late('B', 0), ...more}])];

  test.each([
    {stopTimeProperties: {pickupType: 'NONE'}},
    {departureOccupancyStatus: 'NOT_ACCEPTING_PASSENGERS'},
  ])('is not listed at a stop with %j, but is at the next', change => {
    expect(busesAt('B', '10:01', atB(change))).toEqual([]);
    expect(busesAt('C', '10:01', atB(change))).toHaveLength(1);
  });

  test('unless she books it is marked so', () => {
    const feed = atB({stopTimeProperties: {pickupType: 'PHONE_AGENCY'}});
    expect(busesAt('B', '10:01', feed)).toMatchObject([{boarding: 'book'}]);
  });

  test.each([
    ['NOT_ACCEPTING_PASSENGERS', 0],
    ['NOT_BOARDABLE', 0],
    ['FULL', 1],
  ])('a vehicle that is %s is listed %d times', (occupancyStatus, count) => {
    const feed = [...atB({}), vehicle(20, {occupancyStatus})];
    expect(busesAt('C', '10:01', feed)).toHaveLength(count);
  });

  test('a replacement calls only where it says, and shows its own destination', () => {
    const feed = [
      update([{...due('C', '10:12'), stopSequence: 20}, due('E', '10:16')], {
        trip: {...trip, scheduleRelationship: 'REPLACEMENT'},
        tripProperties: {tripHeadsign: 'Elms'},
      }),
    ];
    expect(busesAt('B', '10:01', feed)).toEqual([]);
    expect(busesAt('D', '10:01', feed)).toEqual([]);
    expect(busesAt('C', '10:01', feed)).toMatchObject([
      {etaS: 660, source: 'live', stopsAway: null, headsign: 'Elms'},
    ]);
  });

  test('a replacement takes nobody on where it ends', () => {
    const feed = [
      update([due('B', '10:05'), due('C', '10:10')], {
        trip: {...trip, scheduleRelationship: 'REPLACEMENT'},
      }),
    ];
    expect(busesAt('B', '10:01', feed)).toHaveLength(1);
    expect(busesAt('C', '10:01', feed)).toEqual([]);
  });
});

describe('an alert of no service', () => {
  const period = (from: string, to: string) => [{start: at(from), end: at(to)}];
  test.each<[object, object, boolean]>([
    [{routeId: 'r'}, {}, true],
    [{stopId: 'B'}, {}, true],
    [{stopId: 'S'}, {}, true],
    [{agencyId: 'city'}, {}, true],
    [{routeType: 3}, {}, true],
    [{trip}, {}, true],
    [{trip}, {activePeriod: period('10:04', '10:06')}, true],
    [{trip}, {activePeriod: period('09:00', '10:04')}, false],
    [
      {trip},
      {
        activePeriod: period('09:00', '12:00'),
        impactPeriod: period('11:00', '12:00'),
      },
      false,
    ],
    [{trip}, {effect: 'DETOUR'}, false],
    [{trip: {...trip, startDate: '20250611'}}, {}, false],
    [{routeId: 'r', stopId: 'C'}, {}, false],
    [{routeId: 'r', directionId: 1}, {}, false],
    [{routeType: 0}, {}, false],
    [{}, {}, false],
  ])(
    'for %j with %j takes the bus from B: %s',
    async (selector, more, gone) => {
      const alert = {effect: 'NO_SERVICE', informedEntity: [selector], ...more};
      const {arrivals, noService} = answerAt(
        'B',
        '10:01',
        [update([late('B', 0)]), {alert}],
        {timetable: await tinyFeed(STATION)},
      );
      expect([arrivals.length, noService]).toEqual(
        gone ? [0, ['7']] : [1, undefined],
      );
    },
  );
});

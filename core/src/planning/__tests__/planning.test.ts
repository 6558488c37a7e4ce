import {routeRequestSchema} from '../../contract';
import {
  hazardsWorthAvoiding,
  isWorthOffering,
  itineraryOf,
  pinnedRequest,
} from '..';

const route = (distanceM: number, ...noticeFacts: object[]): any => ({
  distanceM,
  noticeFacts,
});
const cobbles = (metres: number) => ({kind: 'cobbles', metres});

test.each([
  ['a third longer, with few cobbles', route(800, cobbles(40)), true],
  ['half as long again', route(900), false],
  ['with most of the cobbles', route(650, cobbles(200)), false],
  ['with stairs', route(650, {kind: 'stairs', count: 1}), false],
  [
    'with an unexplained change of floor',
    route(650, {kind: 'floor_change'}),
    false,
  ],
])(
  'beside 600 m with 340 m of cobbles, a route %s is offered: %#',
  (_, second, offered) => {
    expect(isWorthOffering(second, route(600, cobbles(340)), 'cobbles')).toBe(
      offered,
    );
  },
);

test('only a hazard of some size is worth a second route, the worst first', () => {
  const first = route(
    600,
    cobbles(60),
    {kind: 'rough', metres: 20},
    {kind: 'unknown_kerbs', count: 2},
    {kind: 'unknown_kerb_crossings', count: 4},
  );
  expect(hazardsWorthAvoiding(first)).toEqual(['kerbs', 'cobbles']);
});

test('each hazard is listed once, under the step that leads to it', () => {
  const steps = [0, 4, 4, 9].map((pathIndex, at) => ({
    pathIndex,
    kind: at === 3 ? 'arrive' : 'turn',
  }));
  const hazards = [
    {fromIndex: 0},
    {fromIndex: 4},
    {fromIndex: 5, inStep: true},
    {fromIndex: 9},
  ];
  expect(
    itineraryOf({steps, hazards} as any).map(line =>
      line.hazards.map(({fromIndex}) => fromIndex),
    ),
  ).toEqual([[0], [], [4, 9], []]);
});

test.each([
  [{nearest: 'toilet'}, {facility: {id: 'f1'}}, {facilityId: 'f1'}],
  [{placeId: 'p1'}, {}, {entranceId: 'e1'}],
])(
  'asking again for %j keeps to what the router chose',
  (goal, destination, pinned) => {
    const traveller = {
      origin: {lat: 1, lng: 2},
      profile: 'wheelchair',
      anyway: true,
    };
    const chosen: any = {placeId: 'p1', entranceId: 'e1', destination};
    expect(
      routeRequestSchema.parse(
        pinnedRequest({...traveller, ...goal} as any, chosen),
      ),
    ).toEqual({...traveller, placeId: 'p1', ...pinned});
  },
);

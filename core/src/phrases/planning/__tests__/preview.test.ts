import {durationWords, instructionCountWords, refusalAdvice} from '..';

test.each([
  [0, '1 minute'],
  [61, '2 minutes'],
  [3599, '1 hour'],
  [7260, '2 hours 1 minute'],
])('%s seconds are "%s"', (seconds, words) => {
  expect(durationWords(seconds)).toBe(words);
});

test.each([
  [['lift'], '3 instructions, no stairs on the map'],
  [['stairs'], '3 instructions, with stairs'],
  [['escalator'], '3 instructions, with an escalator'],
  [['escalator', 'stairs'], '4 instructions, with stairs and an escalator'],
])('a route with %j has "%s"', (kinds, words) => {
  const steps = ['depart', ...kinds, 'arrive'].map(kind => ({kind}));
  expect(instructionCountWords({steps} as any)).toBe(words);
});

const ORIGIN = {lat: 50, lng: 6};
const advice = (cause: object) =>
  refusalAdvice(
    {
      code: 'no_mapped_path',
      cause,
      otherEntrances: [],
      alternative: null,
    } as any,
    ORIGIN,
  );

test.each([
  ['kerb', 6, 3, 'a 6 cm kerb; your limit is 3 cm'],
  ['kerb', 8, 3, 'an 8 cm kerb; your limit is 3 cm'],
  ['kerb', null, 5, 'a raised kerb; your limit is 5 cm'],
  ['slope', 12.04, 8.3, 'a slope of 12%; your limit is 8.3%'],
  ['slope', null, 6, 'a steep slope; your limit is 6%'],
  ['width', 70, 90, 'a gap of 70 cm; you need 90 cm'],
])(
  'a refusal names the %s of %s and her limit of %s',
  (kind, found, limit, words) => {
    expect(advice({kind, found, limit})).toContain(`In the way is ${words}.`);
  },
);

test('a start that is cut off is not blamed on the place', () => {
  const nearestPath = {
    lat: 50.0004,
    lng: 6,
    name: 'Markt',
    distanceM: 44,
    floor: null,
  };
  expect(
    advice({
      kind: 'start',
      nearestPath,
      limit: {kind: 'kerb', found: 6, limit: 3},
    }),
  ).toBe(
    'The start is cut off by a 6 cm kerb; your limit is 3 cm. The nearest usable path is 45 m to the north, at Markt.',
  );
});

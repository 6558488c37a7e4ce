import fc from 'fast-check';

import {favouriteRenameSchema} from '../../../contract';
import {
  accessSummary,
  doorAccessWords,
  doorWarning,
  favouriteLabel,
  noteWords,
  placeCountWords,
} from '../places';
import {durationWords, instructionCountWords} from '../../planning/preview';

test.each([
  ['yes', 'wheelchair', 'Place accessible; door not mapped'],
  ['yes', 'blind', 'Place step-free; door not mapped'],
  ['limited', 'wheelchair', 'Door not mapped'],
  ['unknown', 'blind', 'Door not mapped'],
] as const)(
  'a guessed door of a place with access %s reads, in the %s edition, "%s"',
  (access, edition, words) => {
    const door: any = {approximate: true, access: 'unknown'};
    expect(doorAccessWords(door, {access} as any, edition)).toBe(words);
  },
);

test('a good door of the building does not hide that the place is not accessible', () => {
  const [door, place]: any[] = [{access: 'yes', shared: true}, {access: 'no'}];
  expect(doorWarning(door, place, 'wheelchair')).toBe(
    'This place is marked not accessible.',
  );
});

test.each([
  [2, 'Reception. Floor 2. Free.', 'Reception. Free.'],
  [0, 'Floors 0 to 2.', 'Floors 0 to 2.'],
  [null, 'Floor 2.', 'Floor 2.'],
])('on floor %s the note "%s" reads "%s"', (floor, note, words) => {
  expect(noteWords({floor, note} as any)).toBe(words);
});

test('any name makes a label that the server takes', () => {
  const letter = fc.constantFrom('a', 'ß', '图', '🚻', 'b ');
  fc.assert(
    fc.property(
      fc.string({unit: letter, minLength: 1, maxLength: 60, size: 'max'}),
      name => {
        expect(
          favouriteRenameSchema.safeParse({label: favouriteLabel(name)}).error,
        ).toBeUndefined();
      },
    ),
    {seed: 1},
  );
});

test('a list at the limit is not given as the whole', () => {
  expect([1, 29, 30].map(count => placeCountWords(count, 30))).toEqual([
    '1 place',
    '29 places',
    'First 30 places',
  ]);
});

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

test.each([
  [
    'wheelchair',
    [
      'Best entrance: Limited access',
      'Toilet: Access unknown',
      'Lift: None mapped',
    ],
  ],
  [
    'blind',
    [
      'Best entrance: Partly wheelchair accessible',
      'Has: Toilet, service desk',
    ],
  ],
] as const)(
  'the %s summary gives the best that a place has, and no more',
  (edition, lines) => {
    const place: any = {
      entrances: [{access: 'no'}, {access: 'limited'}],
      facilities: [
        {type: 'service_desk', access: 'yes'},
        {type: 'toilet', access: 'no'},
        {type: 'toilet', access: 'unknown'},
      ],
    };
    expect(
      accessSummary(place, edition).map(
        ({subject, finding}) => `${subject}: ${finding}`,
      ),
    ).toEqual(lines);
  },
);

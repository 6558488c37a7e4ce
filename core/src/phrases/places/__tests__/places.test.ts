import fc from 'fast-check';

import {favouriteRenameSchema} from '../../../contract';
import {
  accessSummary,
  doorAccessWords,
  doorWarning,
  favouriteLabel,
  doorTitle,
  hoursLines,
  placeFacts,
  whichDoorWords,
  placeCountWords,
  resultAccess,
} from '..';

test.each([
  ['yes', 'wheelchair', 'Place accessible'],
  ['yes', 'blind', 'Place step-free'],
  ['limited', 'wheelchair', 'Place has limited access'],
  ['no', 'wheelchair', 'Place not accessible'],
  ['unknown', 'wheelchair', 'Access unknown'],
  ['unknown', 'blind', null],
] as const)(
  'a guessed door with access %s is titled as a guess, and in the %s edition reads "%s"',
  (access, edition, words) => {
    const door: any = {name: 'Entrance on Markt', approximate: true, access};
    expect(doorTitle(door, undefined)).toBe('Door not mapped');
    expect(doorAccessWords(door, undefined, edition)).toBe(words);
  },
);

test.each([
  [
    'yes',
    ['unknown', 'no'],
    /marked accessible, but the map does not tell by which door/,
  ],
  ['limited', ['unknown', 'unknown'], /marked partly accessible/],
  ['yes', ['unknown', 'yes'], /^$/],
  ['unknown', ['unknown', 'unknown'], /^$/],
])('a place marked %s with doors %j reads %s', (access, doors, words) => {
  const place: any = {access, entrances: doors.map(one => ({access: one}))};
  expect(whichDoorWords(place, 'wheelchair') ?? '').toMatch(words);
});

test('a good door of the building does not hide that the place is not accessible', () => {
  const [door, place]: any[] = [{access: 'yes', shared: true}, {access: 'no'}];
  expect(doorWarning(door, place, 'wheelchair')).toBe(
    'This place is marked not accessible.',
  );
});

test.each([
  ['09:00-01:00+', ['09:00 to 01:00 or later']],
  ['24/7', ['Open at all hours']],
  [
    'Mo-Fr 08:00-12:00,14:00-18:00; PH off',
    [
      'Monday to Friday 08:00 to 12:00, 14:00 to 18:00',
      'Public holidays closed',
    ],
  ],
  ['Apr-Oct Sa 18:00+', ['April to October Saturday 18:00 onwards']],
  ['Su[1] 10:00-12:00;', ['Sunday (week 1 of the month) 10:00 to 12:00']],
  ['We "We open on check-in; ring"', ['Wednesday We open on check-in; ring']],
])('the hours %s are spelt out', (hours, lines) => {
  expect(hoursLines(hours)).toEqual(lines);
});

test.each([
  [
    {category: 'bakery', floor: -1, address: 'Markt 1'},
    ['Bakery', 'Floor minus 1', 'Markt 1'],
  ],
  [
    {category: 'bus_stop', towards: 'Vaals', floor: 0},
    ['Bus stop', 'Towards Vaals'],
  ],
  [{category: 'address', address: 'Markt 21'}, ['Address']],
])('a place with %j has the facts %j', (fields, facts) => {
  expect(placeFacts({name: 'Markt 21', ...fields} as any, null)).toEqual(facts);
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

test.each([
  ['yes', {access: 'yes', words: 'Toilet: accessible'}],
  [
    'limited',
    {access: 'limited', words: 'Toilet: accessible. Place has limited access'},
  ],
])(
  'an accessible toilet in a place marked %s is listed with what stands before it',
  (access, told) => {
    const found: any = {
      category: 'cafe',
      access,
      facility: {type: 'toilet', access: 'yes'},
    };
    expect(resultAccess(found, 'wheelchair')).toEqual(told);
  },
);

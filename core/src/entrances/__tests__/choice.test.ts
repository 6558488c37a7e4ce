import fc from 'fast-check';

import {accessStates, type Entrance} from '../../contract';
import {moved} from '../../geometry';
import {preselectedEntrance, rankEntrances} from '..';

const HERE = {lat: 50, lng: 6};

const door = (id: string, awayM: number, fields: Partial<Entrance>) =>
  ({
    id,
    ...moved(HERE, 90, awayM),
    stepFree: false,
    approximate: false,
    ...fields,
  }) as Entrance;

// The worse the door, the nearer it is.
const BEST_FIRST = [
  door('step-free', 60, {access: 'yes', stepFree: true}),
  door('accessible', 50, {access: 'yes'}),
  door('limited', 40, {access: 'limited'}),
  door('unknown', 30, {access: 'unknown'}),
  door('guessed', 20, {access: 'unknown', approximate: true}),
  door('stepped', 10, {access: 'no'}),
];

test('of any doors in any order, the most usable is preselected, however far it is', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(BEST_FIRST), doors => {
      const expected = BEST_FIRST.filter(one => doors.includes(one));
      expect(rankEntrances(doors, HERE)).toEqual(expected);
      expect(preselectedEntrance(doors, HERE)).toBe(expected[0]);
    }),
    {seed: 1},
  );
});

test.each(accessStates)(
  'the nearest of two doors with access %s is preselected',
  access => {
    const doors = [door('far', 90, {access}), door('near', 80, {access})];
    expect(preselectedEntrance(doors, HERE)?.id).toBe('near');
    expect(preselectedEntrance(doors, null)?.id).toBe('far');
  },
);

test('a door that was asked for wins, and an id that is no door is ignored', () => {
  expect(preselectedEntrance(BEST_FIRST, HERE, 'stepped')?.id).toBe('stepped');
  expect(preselectedEntrance(BEST_FIRST, HERE, 'toilet')?.id).toBe('step-free');
});

import {actionWording} from '..';

const sideStreet = {junction: {shape: 'side_street', side: -1}};

test.each([
  ['Side street on the left', sideStreet],
  [
    'Bear right, past a side street on the left',
    {...sideStreet, turnAngleDeg: 20},
  ],
  ['Take the stairs down', {climb: {by: 'stairs', rise: -1}}],
  ['Take the stairs, which may go up or down', {climb: {by: 'stairs'}}],
])('the cue "%s" holds all that she needs at the spot', (cue, facts) => {
  const step: any = {
    turnAngleDeg: 0,
    onward: {noun: 'road', name: 'Markt'},
    ...facts,
  };
  expect(actionWording(step, {before: {}} as any).brief).toBe(cue);
});

import {advanceSimulation, simulationScript, startSimulation} from '../..';
import {CORNER} from './routes';

const after = (...events) =>
  events.reduce(advanceSimulation, startSimulation(3));
const spoken = (stepIndex: number) => ({type: 'spoken', stepIndex});

test('the script says where it starts, then every step in order with its length', () => {
  expect(
    simulationScript(CORNER, 'Starting from the city centre').map(
      ({text}) => text,
    ),
  ).toEqual([
    'Starting from the city centre. Head north on Markt. Continue for 100 metres.',
    'Turn right about 90 degrees onto Book Lane. Continue for 100 metres.',
    'Arrive at Side entrance.',
  ]);
});

test('it moves on as each step is spoken, and finishes after the last', () => {
  expect(after(spoken(0))).toMatchObject({status: 'playing', stepIndex: 1});
  expect(after(spoken(0), spoken(1), spoken(2))).toMatchObject({
    status: 'finished',
    stepIndex: 2,
  });
});

test('resume repeats the step that was paused, even if its end was reported late', () => {
  expect(after({type: 'pause'}, spoken(0), {type: 'resume'})).toMatchObject({
    status: 'playing',
    stepIndex: 0,
  });
});

test('skip moves on by one step only, and stays silent while paused', () => {
  expect(after({type: 'skip'}, spoken(0)).stepIndex).toBe(1);
  expect(after({type: 'pause'}, {type: 'skip'})).toMatchObject({
    status: 'paused',
    stepIndex: 1,
  });
});

test('after the end, resume starts over', () => {
  expect(after(spoken(0), spoken(1), spoken(2), {type: 'resume'})).toEqual(
    startSimulation(3),
  );
});

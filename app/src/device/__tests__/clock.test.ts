import {catchUp, delayed, repeated} from '../clock';

function setUp() {
  jest.useFakeTimers();
  const rung: string[] = [];
  return {rung, ring: (name: string) => () => void rung.push(name)};
}

test('With timers frozen, a sign of life rings what is due, in order and once', () => {
  const {rung, ring} = setUp();
  delayed(900, ring('second'));
  delayed(100, ring('first'));
  delayed(500, ring('stopped'))();
  const stopLater = delayed(5000, ring('later'));
  const now = jest.spyOn(performance, 'now').mockReturnValue(1000);
  catchUp();
  catchUp();
  now.mockRestore();
  jest.advanceTimersByTime(1000);
  stopLater();
  expect(rung).toEqual(['first', 'second']);
});

test('A repeat can stop itself', () => {
  const {rung, ring} = setUp();
  const stop = repeated(1000, () => {
    ring('beat')();
    if (rung.length === 3) {
      stop();
    }
  });
  jest.advanceTimersByTime(10_000);
  expect(rung).toHaveLength(3);
});

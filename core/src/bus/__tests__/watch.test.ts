import fc from 'fast-check';

import type {Arrival, Edition} from '../../contract';
import {advanceBusWatch, startBusWatch} from '..';
import {LINE, live, scheduled, SECOND_BUS} from './someBuses';

const TWO_STOPS = 'Bus arriving in 2 stops. Line 7 to Harbour.';
const ARRIVING = 'Bus arriving now. Line 7 to Harbour.';
const EXPECTED = 'Bus expected in under a minute. Line 7 to Harbour.';
const LOST =
  'Live data is lost for line 7 to Harbour. The bus may still come, but cannot be announced.';
const GONE = 'Your bus on line 7 to Harbour is no longer listed.';
const ENDED = 'Stopped watching line 7 to Harbour.';
const HERE = live(1, 0, {atStop: true});
const STOP = {id: 'stop', access: 'no'} as const;

const at = (arrivals: Arrival[], now = 0, edition: Edition = 'blind') => ({
  arrivals,
  now,
  edition,
});

/** Starts on the first answer, then follows each in turn. */
function followAs(edition: Edition, ...answers: Arrival[][]) {
  const started = startBusWatch(STOP, LINE, at(answers[0], 0, edition));
  let {watch} = started;
  const heard: string[] = [];
  const states = answers.map(arrivals => {
    const change = advanceBusWatch(watch, at(arrivals, 0, edition));
    watch = change.watch;
    heard.push(...(change.say ? [change.say] : []));
    return watch.state;
  });
  return {opening: started.say, heard, states, watch};
}
const follow = (...answers: Arrival[][]) => followAs('blind', ...answers);

describe('A bus watch', () => {
  test('It says 2 stops, then an estimate, then now, once each, and ends when the bus has gone', () => {
    const {opening, heard, states} = follow(
      [live(4, 250), SECOND_BUS],
      [live(2, 120)],
      [live(2, 100)],
      [live(1, 45)],
      [live(1, 44)],
      [HERE],
      [SECOND_BUS],
      [live(2, 100, {tripId: 'second'})],
    );
    expect(opening).toBe('Watching line 7 to Harbour. Next bus in 4 minutes.');
    expect(heard).toEqual([TWO_STOPS, EXPECTED, ARRIVING, ENDED]);
    expect(states.join(' ')).toBe(
      'watching near near near near arriving ended ended',
    );
  });

  test('A jump from 3 stops to 1 gets the true count', () => {
    expect(follow([live(3, 200)], [live(1, 70)], [HERE]).heard).toEqual([
      'Bus arriving in 1 stop. Line 7 to Harbour.',
      ARRIVING,
    ]);
  });

  test('A jump straight to the stop says only that it is arriving', () => {
    expect(follow([live(3, 200)], [HERE], [live(2, 60)]).heard).toEqual([
      ARRIVING,
    ]);
  });

  test('A bus under 45 seconds away is not arriving while another stop comes first', () => {
    expect(follow([live(2, 30)]).heard).toEqual([TWO_STOPS]);
  });

  test('A live time with no count of stops is an estimate, never arriving', () => {
    expect(
      follow([live(null, 90)], [live(null, 40)], [live(null, 5)]).heard,
    ).toEqual([EXPECTED]);
  });

  test('Other lines, and the same line going elsewhere, are ignored', () => {
    const others = [{lineId: 'L8'}, {headsign: 'Depot'}].map(rest =>
      live(1, 10, rest),
    );
    expect(follow([...others, SECOND_BUS]).heard).toEqual([]);
  });

  test('When an announced bus is cancelled, it says so and follows the next', () => {
    const {heard} = follow(
      [live(2, 100)],
      [SECOND_BUS],
      [{...SECOND_BUS, stopsAway: 2}],
    );
    expect(heard).toEqual([
      TWO_STOPS,
      `${GONE} Next bus in 10 minutes.`,
      TWO_STOPS,
    ]);
  });

  test('Lost live data is said once, and so is its return', () => {
    const stale = live(1, 10, {stale: true});
    const {heard} = follow(
      [live(4, 250)],
      [stale],
      [stale],
      [scheduled(5)],
      [live(3, 130)],
    );
    expect(heard).toEqual([
      LOST,
      'Live data has come in for line 7 to Harbour. Next bus in 2 minutes.',
    ]);
  });

  test('With only a timetable, it says at the start that it cannot announce the bus', () => {
    const {opening, heard} = follow([scheduled(300)], [scheduled(10)]);
    expect(opening).toBe(
      'Watching line 7 to Harbour. Next bus in 5 minutes, scheduled. With no live data, its arrival cannot be announced.',
    );
    expect(heard).toEqual([]);
  });

  test('A bus that stops reporting is not swapped for a later one in silence', () => {
    const first = [live(4, 250), SECOND_BUS];
    expect(
      follow(first, [scheduled(200), SECOND_BUS], [SECOND_BUS]).heard,
    ).toEqual([LOST, `${GONE} It may only be late. Next bus in 10 minutes.`]);
    expect(
      follow(first, [live(4, 200, {stale: true}), SECOND_BUS]).heard,
    ).toEqual([LOST]);
    expect(follow(first, [SECOND_BUS]).heard).toEqual([
      `${GONE} Next bus in 10 minutes.`,
    ]);
    expect(follow(first, [], []).heard).toEqual([
      `${GONE} No other bus is listed.`,
    ]);
  });

  test('A later live bus does not hide that the next one cannot be announced', () => {
    expect(follow([scheduled(100), SECOND_BUS]).opening).toContain(
      'cannot be announced',
    );
  });

  test('A bus that overtakes is announced, and one close behind is not', () => {
    const second = {tripId: 'second'};
    expect(
      follow(
        [live(2, 100), live(2, 110, second)],
        [live(2, 90, second), live(2, 95)],
        [{...HERE, ...second}, live(2, 90)],
      ).heard,
    ).toEqual([TWO_STOPS, ARRIVING]);
  });

  test('A bus that vanishes when expected is not said to have come or gone', () => {
    expect(follow([live(1, 20)], [SECOND_BUS]).heard).toEqual([
      EXPECTED,
      `Your bus is no longer listed, and may be at the stop or gone. ${ENDED}`,
    ]);
  });

  test('It ends when a bus on a loop has left for its next round', () => {
    expect(follow([HERE], [live(5, 600)]).heard).toEqual([ARRIVING, ENDED]);
  });

  test('A wheelchair user hears the access of the stop and the bus, and waits on past one that she cannot board', () => {
    const steps = {access: 'no'} as const;
    const {opening, heard, watch} = followAs(
      'wheelchair',
      [live(4, 250, steps)],
      [{...HERE, ...steps}],
      [SECOND_BUS],
    );
    expect([opening, ...heard]).toEqual([
      'Watching line 7 to Harbour. No wheelchair boarding at this stop. Next bus in 4 minutes. Not wheelchair accessible.',
      `${ARRIVING} Not wheelchair accessible.`,
      `${GONE} Next bus in 10 minutes. Wheelchair access unknown.`,
    ]);
    expect(watch.state).toBe('watching');
  });

  test.each([
    ['book', 'Must be booked with the operator.'],
    ['hail', 'Stops only on request to the driver.'],
    ['school', 'School bus.'],
  ])('A bus marked %s is told as such', (boarding, words) => {
    const {opening, heard} = follow([live(2, 100, {boarding})]);
    expect(opening).toContain(words);
    expect(heard).toEqual([`${TWO_STOPS} ${words}`]);
  });

  test('A forgotten watch ends after two hours', () => {
    const {watch, opening} = follow([scheduled(9000)]);
    expect(opening).toContain('The watch will end before that, in 2 hours.');
    expect(advanceBusWatch(watch, at([], 7_200_000)).watch.state).toBe(
      'watching',
    );
    expect(advanceBusWatch(watch, at([], 7_200_001)).watch.state).toBe('ended');
  });

  test('Whatever the feed does, only fresh live data announces a bus, and nothing twice while it stays listed', () => {
    const arrival = fc
      .record({
        tripId: fc.constantFrom('a', 'b'),
        stopsAway: fc.option(fc.integer({min: 1, max: 4})),
        etaS: fc.integer({min: 0, max: 120}),
        source: fc.constantFrom('live', 'scheduled'),
        stale: fc.boolean(),
        atStop: fc.constantFrom(undefined, undefined, true),
      })
      .map(fields => live(0, 0, fields));
    const answer = fc.uniqueArray(arrival, {selector: ({tripId}) => tripId});
    fc.assert(
      fc.property(fc.array(answer, {maxLength: 30}), answers => {
        let {watch} = startBusWatch(STOP, LINE, at([]));
        let announced: string[] = [];
        for (const arrivals of answers) {
          const change = advanceBusWatch(watch, at(arrivals));
          watch = change.watch;
          if (change.say?.startsWith('Bus ')) {
            const {tripId} = watch.bus!;
            expect(arrivals).toContainEqual(
              expect.objectContaining({tripId, source: 'live', stale: false}),
            );
            expect(change.say.includes('now')).toBe(watch.bus!.atStop === true);
            expect(announced).not.toContain(`${tripId} ${change.say}`);
            announced.push(`${tripId} ${change.say}`);
          }
          announced = announced.filter(said =>
            arrivals.some(({tripId}) => said.startsWith(tripId)),
          );
        }
      }),
      {seed: 8},
    );
  });
});

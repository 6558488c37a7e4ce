import fc from 'fast-check';

import {advanceSpeech, SILENCE} from '..';

/** Plays events that are `[priority, topic, freshForMs?]`, `'finish'` or a number of milliseconds. */
function play(...script) {
  let [queue, at, id] = [SILENCE, 0, 0];
  const log: string[] = [];
  for (const line of script) {
    if (typeof line === 'number') {
      at += line;
      continue;
    }
    const [priority, topic, freshForMs] = line;
    const change = advanceSpeech(
      queue,
      line === 'finish'
        ? {type: 'finished', id: queue.speaking!.id, at}
        : priority === 'cancel'
          ? {type: 'cancel', topic, at}
          : {
              type: 'say',
              id: ++id,
              at,
              utterance: {text: `${topic}${id}`, priority, topic, freshForMs},
            },
    );
    queue = change.queue;
    log.push(
      ...(change.silence ? ['cut'] : []),
      ...(change.start ? [change.start.text] : []),
    );
  }
  return log;
}

test('what waits is said most urgent first, and equals in order', () => {
  expect(
    play(
      ['turn', 'a'],
      ['info', 'b'],
      ['alert', 'c'],
      ['alert', 'd'],
      ['turn', 'e'],
      'finish',
      'finish',
      'finish',
      'finish',
    ),
  ).toEqual(['a1', 'e5', 'c3', 'd4', 'b2']);
});

test('a turn cuts information short, but lets an alert end', () => {
  expect(play(['info', 'a'], ['turn', 'b'])).toEqual(['a1', 'cut', 'b2']);
  expect(play(['alert', 'a'], ['turn', 'b'])).toEqual(['a1']);
});

test('a newer utterance replaces one that waits on the same topic', () => {
  expect(
    play(['turn', 'a'], ['info', 'b'], ['info', 'b'], 'finish', 'finish'),
  ).toEqual(['a1', 'b3']);
});

test('an outdated prompt is dropped', () => {
  expect(
    play(['turn', 'a'], ['turn', 'b', 2000], ['info', 'c'], 2001, 'finish'),
  ).toEqual(['a1', 'c3']);
});

test('cancel silences its own topic at once, and no other', () => {
  expect(
    play(
      ['turn', 'a'],
      ['turn', 'a'],
      ['info', 'b'],
      ['cancel', 'c'],
      ['cancel', 'a'],
    ),
  ).toEqual(['a1', 'cut', 'b3']);
});

test('in any order of events, nothing interrupts a turn and each utterance settles once', () => {
  const step = fc.record({
    finishes: fc.option(fc.nat(20), {freq: 2}),
    afterMs: fc.nat(3000),
    utterance: fc.record({
      text: fc.constant('words'),
      priority: fc.constantFrom('turn', 'alert', 'info'),
      topic: fc.constantFrom('a', 'b', 'c'),
      freshForMs: fc.constantFrom(undefined, 1000),
    }),
  });
  fc.assert(
    fc.property(fc.array(step, {maxLength: 20}), steps => {
      let [queue, at] = [SILENCE, 0];
      const [said, settled]: number[][] = [[], []];
      const send = event => {
        const change = advanceSpeech(queue, {...event, at});
        expect(change.silence && queue.speaking?.priority).not.toBe('turn');
        settled.push(...change.settled.map(({id}) => id));
        queue = change.queue;
      };
      steps.forEach(({finishes, afterMs, utterance}, id) => {
        at += afterMs;
        said.push(id);
        send({type: 'say', id, utterance});
        send({type: 'finished', id: finishes});
      });
      while (queue.speaking) {
        send({type: 'finished', id: queue.speaking.id});
      }
      expect(settled.sort((a, b) => a - b)).toEqual(said);
    }),
    {seed: 5},
  );
});

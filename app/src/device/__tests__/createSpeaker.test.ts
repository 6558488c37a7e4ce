import {createSpeaker} from '../createSpeaker';

const turn = {text: 'Turn left.', priority: 'turn', topic: 'route'} as const;
const info = {text: 'Lift lobby', priority: 'info', topic: 'beacon'} as const;

function setUp() {
  jest.useFakeTimers();
  const voice = {speak: jest.fn(), stop: jest.fn()};
  const finish = (call: number, end = 'finished') =>
    voice.speak.mock.calls[call][1](end);
  const texts = () => voice.speak.mock.calls.map(([{text}]) => text);
  return {voice, finish, texts, speaker: createSpeaker(voice)};
}

test('it speaks one text at a time at the set rate, and reports each as it starts', async () => {
  const {speaker, voice, finish} = setUp();
  const started = jest.fn();
  speaker.listen(started);
  speaker.setRate(1.5);
  const outcome = speaker.say(turn);
  speaker.say(info);
  expect(started.mock.calls).toEqual([[turn]]);
  finish(0);
  expect(voice.speak.mock.calls).toEqual([
    [{text: turn.text, rate: 1.5, urgent: true}, expect.any(Function)],
    [{text: info.text, rate: 1.5, urgent: false}, expect.any(Function)],
  ]);
  expect(await outcome).toBe('spoken');
});

test('a lost "finished" event cannot jam it, and a wait for the screen reader is not taken for one', async () => {
  const {speaker, texts} = setUp();
  const outcome = speaker.say(turn);
  speaker.say(info);
  jest.advanceTimersByTime(6000);
  expect(texts()).toEqual([turn.text]);
  jest.advanceTimersByTime(2000);
  expect(texts()).toEqual([turn.text, info.text]);
  expect(await outcome).toBe('dropped');
});

test('the late end of a text that was cut short does not end the next', async () => {
  const {speaker, voice, finish, texts} = setUp();
  voice.stop.mockImplementation(() => finish(0));
  const outcome = speaker.say(info);
  speaker.say(turn);
  speaker.say({...info, text: 'Later'});
  finish(0);
  expect(texts()).toEqual([info.text, turn.text]);
  expect(await outcome).toBe('dropped');
});

test('a voice that fails at once still lets everything through in order', async () => {
  const {speaker, voice, texts} = setUp();
  voice.speak.mockImplementation((_sentence, onEnd) => onEnd('unheard'));
  await Promise.all([speaker.say(info), speaker.say(turn)]);
  expect(texts()).toEqual([info.text, turn.text]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [turn, ['cut', 'cut', 'finished'], 'spoken'],
  [turn, ['cut', 'cut', 'cut'], 'dropped'],
  [turn, ['unheard'], 'dropped'],
  [info, ['cut'], 'dropped'],
])('%j, whose tries end %j, is %s', async (utterance, ends, expected) => {
  const {speaker, finish, texts} = setUp();
  const outcome = speaker.say(utterance);
  ends.forEach((end, call) => finish(call, end));
  expect(texts()).toHaveLength(ends.length);
  expect(await outcome).toBe(expected);
});

import {openPhone, PLATFORMS, wait} from './openPhone';

const TURN = 'Turn left onto Markt';
const INFO = 'Toilet, 40 metres';

async function say({device}: ReturnType<typeof openPhone>, text: string) {
  const priority = text === TURN ? 'turn' : 'info';
  const speech = {outcome: 'waiting'};
  device.speaker
    .say({text, priority, topic: priority})
    .then(outcome => (speech.outcome = outcome));
  await wait();
  return speech;
}

describe.each(PLATFORMS)('The voice on %s', os => {
  test('It speaks English, ducks other audio, and says one thing at a time', async () => {
    const phone = openPhone(os);
    const turn = await say(phone, TURN);
    await say(phone, INFO);
    expect(phone.tts.settings).toMatchObject({
      ducking: true,
      language: 'en',
      ...(os === 'ios' && {silentSwitch: 'ignore'}),
    });
    expect(phone.tts.said).toEqual([TURN]);
    phone.tts.finish();
    await wait();
    expect(turn.outcome).toBe('spoken');
    expect(phone.tts.said).toEqual([TURN, INFO]);
    expect(phone.reader.said).toEqual([]);
  });

  test("Each rate is put on the engine's own scale", async () => {
    const phone = openPhone(os);
    const rates: unknown[] = [];
    for (const rate of [0.5, 1, 2]) {
      phone.device.speaker.setRate(rate);
      await say(phone, INFO);
      rates.push(phone.tts.settings.rate);
      phone.tts.finish();
      await wait();
    }
    expect(rates).toEqual(
      os === 'ios' ? [0.25, 0.5, expect.closeTo(0.667)] : [0.5, 1, 2],
    );
  });

  test("Cancelling silences it at once, and the stopped sentence's late event does not end its repeat", async () => {
    const phone = openPhone(os);
    await say(phone, INFO);
    phone.device.speaker.cancel('info');
    expect(phone.tts.isSpeaking()).toBe(false);
    const again = await say(phone, INFO);
    expect(again.outcome).toBe('waiting');
  });

  test('A sentence cancelled while the engine starts is never said', async () => {
    const {device, tts} = openPhone(os);
    device.speaker.say({text: INFO, priority: 'info', topic: 'info'});
    device.speaker.cancel('info');
    await wait();
    expect(tts.said).toEqual([]);
  });

  test('A refused sentence and a lost event jam nothing', async () => {
    const phone = openPhone(os);
    phone.tts.refusing = true;
    await say(phone, TURN);
    phone.tts.refusing = false;
    await say(phone, TURN);
    await say(phone, INFO);
    await wait(12_000);
    expect(phone.tts.said).toEqual([TURN, INFO]);
  });

  test('A turn that a call takes the audio from is dropped, and leaves the engine free', async () => {
    const phone = openPhone(os);
    const turn = await say(phone, TURN);
    phone.system.inCall = true;
    phone.tts[os === 'ios' ? 'pause' : 'finish']();
    await wait();
    expect(turn.outcome).toBe('dropped');
    expect(phone.tts.isSpeaking()).toBe(false);
  });

  test('A turn is heard with the screen reader on and the screen locked', async () => {
    const phone = openPhone(os);
    phone.reader.on = true;
    await phone.setAppState('background');
    await say(phone, TURN);
    expect(phone.tts.said).toEqual([TURN]);
    expect(phone.reader.said).toEqual([]);
  });
});

describe('With VoiceOver', () => {
  function openWithVoiceOver() {
    const phone = openPhone('ios');
    phone.reader.on = true;
    return phone;
  }

  test('A sentence queues behind it, and only VoiceOver says it', async () => {
    const phone = openWithVoiceOver();
    phone.reader.queued = ['Back, button'];
    const turn = await say(phone, TURN);
    expect(phone.reader.queued).toEqual(['Back, button', TURN]);
    phone.reader.finish();
    await wait();
    expect(turn.outcome).toBe('waiting');
    phone.reader.finish();
    await wait();
    expect(turn.outcome).toBe('spoken');
    expect(phone.tts.said).toEqual([]);
  });

  test('A turn that a touch cuts off is said again, and anything else is not', async () => {
    const phone = openWithVoiceOver();
    await say(phone, TURN);
    await say(phone, INFO);
    for (const success of [false, true, false]) {
      phone.reader.finish(success);
      await wait();
    }
    expect(phone.reader.said).toEqual([TURN, TURN, INFO]);
  });

  test("A turn that is dropped as the screen locks passes to the app's own voice", async () => {
    const phone = openWithVoiceOver();
    await say(phone, TURN);
    await phone.setAppState('inactive');
    expect(phone.tts.said).toEqual([TURN]);
  });

  test("A turn that it keeps waiting passes to the app's own voice, and counts only once heard", async () => {
    const phone = openWithVoiceOver();
    phone.reader.queued = ['A very long page'];
    const turn = await say(phone, TURN);
    await wait(5000);
    expect(phone.tts.said).toEqual([]);
    await wait(500);
    expect(phone.tts.said).toEqual([TURN]);
    expect(phone.reader.queued).toEqual([]);
    expect(turn.outcome).toBe('waiting');
    phone.tts.finish();
    await wait();
    expect(turn.outcome).toBe('spoken');
  });

  test('Cancelling cuts the announcement off', async () => {
    const phone = openWithVoiceOver();
    await say(phone, INFO);
    phone.device.speaker.cancel('info');
    expect(phone.reader.queued).toEqual([]);
  });
});

describe('On Android', () => {
  function openWithTalkBack() {
    const phone = openPhone('android');
    Object.assign(phone.reader, {on: true, speaking: true});
    return phone;
  }

  test('A sentence waits until TalkBack is quiet, and only the app says it', async () => {
    const phone = openWithTalkBack();
    await say(phone, TURN);
    await wait(2000);
    expect(phone.tts.said).toEqual([]);
    phone.reader.speaking = false;
    await wait(600);
    expect(phone.tts.said).toEqual([TURN]);
    expect(phone.reader.said).toEqual([]);
  });

  test('TalkBack cannot hold a turn back for more than about 4 seconds', async () => {
    const phone = openWithTalkBack();
    await say(phone, TURN);
    await wait(4200);
    expect(phone.tts.said).toEqual([TURN]);
  });

  test.each(['flush', 'fail'] as const)(
    'A turn lost to an engine %s is tried three times at most',
    async loss => {
      const phone = openPhone('android');
      const turn = await say(phone, TURN);
      for (let round = 0; round < 5; round++) {
        phone.tts[loss]();
        await wait();
      }
      expect(phone.tts.said).toEqual([TURN, TURN, TURN]);
      expect(turn.outcome).toBe('dropped');
    },
  );

  test('With no speech engine it offers to install one, and the text keeps the pace of speech', async () => {
    const phone = openPhone('android', {hasEngine: false});
    const turn = await say(phone, TURN);
    expect(turn.outcome).toBe('waiting');
    await wait(2000);
    expect(turn.outcome).toBe('spoken');
    expect(phone.reader.said).toEqual([TURN]);
    const [[, , buttons]] = phone.alert.mock.calls as any;
    buttons.find(({text}) => text === 'Install').onPress();
    expect(phone.tts.module.requestInstallEngine).toHaveBeenCalled();
  });
});

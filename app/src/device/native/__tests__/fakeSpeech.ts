import {type Emit, emitterMethods} from './fakeSensors';

/** After TextToSpeech.m and TextToSpeechModule.java, as patched. */
export function fakeTts(os: string, emit: Emit, installed: boolean) {
  let count = 0;
  let speakingId: string | number | null = null;
  function end(event: string) {
    const utteranceId = speakingId;
    speakingId = null;
    if (utteranceId !== null) {
      Promise.resolve().then(() => emit(event, {utteranceId}));
    }
  }
  const whenReady =
    (method: (...args: any[]) => unknown) =>
    async (...args: unknown[]) => {
      if (!installed) {
        throw Object.assign(new Error('No TTS engine installed'), {
          code: 'no_engine',
        });
      }
      return method(...args);
    };
  const fake = {
    said: [] as string[],
    settings: {} as Record<string, unknown>,
    refusing: false,
    isSpeaking: () => speakingId !== null,
    finish: () => end('tts-finish'),
    /** TalkBack flushes the engine that every app shares. */
    flush: () => end('tts-cancel'),
    fail: () => end('tts-error'),
    /** iOS leaves the sentence paused, until it is stopped. */
    pause: () => emit('tts-pause', {utteranceId: speakingId}),
    module: {
      ...emitterMethods,
      addListener(event: string) {
        if (os === 'ios' && event === 'tts-error') {
          throw new Error('`tts-error` is not a supported event type');
        }
      },
      getInitStatus: whenReady(() => 'success'),
      requestInstallEngine: jest.fn(async () => 'success'),
      setDucking: whenReady(on => (fake.settings.ducking = on)),
      setIgnoreSilentSwitch: whenReady(
        how => (fake.settings.silentSwitch = how),
      ),
      setDefaultLanguage: whenReady(code => (fake.settings.language = code)),
      setDefaultRate: whenReady((rate, skipTransform) => {
        if (os === 'ios' && !(rate > 0 && rate < 1)) {
          throw new Error('bad_rate');
        }
        const stretched = rate < 0.5 ? rate * 2 : rate * 4 - 1;
        fake.settings.rate = os === 'ios' || skipTransform ? rate : stretched;
      }),
      speak: whenReady(text => {
        if (fake.refusing) {
          throw new Error('service_error');
        }
        fake.said.push(text);
        count++;
        return (speakingId = os === 'ios' ? count : String(count));
      }),
      stop: whenReady(() => end('tts-cancel')),
    },
  };
  return fake;
}

/** After RCTAccessibilityManager.mm and AccessibilityInfoModule.kt. */
export function fakeScreenReader(AccessibilityInfo, events) {
  const fake = {
    on: false,
    speaking: false,
    said: [] as string[],
    queued: [] as string[],
    finish: (success = true) =>
      events.emit('announcementFinished', {
        announcement: fake.queued.shift(),
        success,
      }),
  };
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => fake.on,
    addEventListener: (event, listener) => events.addListener(event, listener),
    announceForAccessibility(text: string) {
      fake.queued = [];
      fake.said.push(text);
    },
    announceForAccessibilityWithOptions(text: string, {queue}) {
      fake.queued = [...(queue ? fake.queued : []), text];
      fake.said.push(text);
    },
  });
  return fake;
}

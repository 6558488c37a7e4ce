import {openPhone, PLATFORMS, wait} from './openPhone';

describe.each(PLATFORMS)('Power on %s', os => {
  test('The app runs in the background from the first job until the last has said its last words', async () => {
    const {device, service, coreLocation} = openPhone(os);
    const isRunning = () =>
      service.types !== null || coreLocation.runsInBackground;
    await wait();
    expect(isRunning()).toBe(false);
    const endGuidance = device.power.runInBackground('guidance');
    const endBus = device.power.runInBackground('bus');
    endGuidance();
    endGuidance();
    await wait(60_000);
    expect(isRunning()).toBe(true);
    endBus();
    await wait(15_000);
    expect(isRunning()).toBe(true);
    await wait(6000);
    expect(isRunning()).toBe(false);
  });

  test('The screen stays on until its last holder lets go', () => {
    const {device, screen} = openPhone(os);
    const [first, second] = [
      device.power.keepScreenOn(),
      device.power.keepScreenOn(),
    ];
    first();
    expect(screen.keptOn).toBe(true);
    second();
    expect(screen.keptOn).toBe(false);
  });
});

describe("Android's foreground service", () => {
  test('It claims location only once that is allowed', async () => {
    const {device, service, allows, setAppState} = openPhone('android');
    allows.location = false;
    device.power.runInBackground('guidance');
    await wait();
    expect(service.types).toEqual(['mediaPlayback']);
    await setAppState('background');
    allows.location = true;
    await setAppState('active');
    expect(service.types).toEqual(['location', 'mediaPlayback']);
  });

  test('It starts from the front, and once however often the screen is locked', async () => {
    const {device, service, setAppState} = openPhone('android');
    await setAppState('background');
    device.power.runInBackground('bus');
    await wait();
    expect(service.types).toBeNull();
    for (const state of ['active', 'background', 'active'] as const) {
      await setAppState(state);
    }
    expect(service).toEqual({starts: 1, types: ['location', 'mediaPlayback']});
  });

  test.each([
    [32, true, true, 0],
    [33, true, true, 1],
    [33, false, false, 1],
  ])(
    'On API %d with notifications allowed: %s, it runs, and its notification is shown: %s',
    async (androidApi, allowed, shown, asked) => {
      const phone = openPhone('android', {androidApi});
      phone.allows.notifications = allowed;
      phone.device.power.runInBackground('guidance');
      await wait();
      expect(phone.service.starts).toBe(1);
      expect(phone.notification.shown).toBe(shown);
      expect(
        phone.dialogs.flat().filter(name => /NOTIF/.test(name)),
      ).toHaveLength(asked);
    },
  );
});

test.each([
  [
    'android',
    [
      [0, 400],
      [0, 150, 150, 150],
      [0, 150, 150, 150, 150, 600],
    ],
  ],
  ['ios', [[0], [0, 700], [0, 700, 700]]],
] as const)('On %s the cues are one, two and three buzzes', (os, patterns) => {
  const {device, vibration} = openPhone(os);
  for (const cue of ['turn', 'crossing', 'arrival'] as const) {
    device.vibrate(cue);
  }
  expect(vibration.vibrate.mock.calls.map(([each]) => each)).toEqual(patterns);
});

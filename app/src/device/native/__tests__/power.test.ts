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
});

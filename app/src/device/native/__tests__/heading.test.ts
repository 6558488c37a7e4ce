import {isHeldAhead} from '../posture';
import {DECLINATION_DEG, openPhone, PLATFORMS, wait} from './openPhone';

async function watching(phone: ReturnType<typeof openPhone>) {
  phone.device.position.watch('ambient', () => {});
  const headings: (number | null)[] = [];
  const stop = phone.device.heading.watch(heading => headings.push(heading));
  await wait();
  headings.length = 0;
  return {headings, stop};
}

describe('Heading on Android', () => {
  test.each([0, 45, 68])(
    'It is to true north with the phone tilted up by %d degrees',
    async tiltDeg => {
      const phone = openPhone('android');
      const {headings} = await watching(phone);
      phone.gnss.fix({lat: 60.17, lng: 24.94});
      [0, 90, 200, 355].forEach(magnetic =>
        phone.compass.hold(magnetic, tiltDeg),
      );
      expect(headings).toEqual(
        [0, 90, 200, 355].map(magnetic => (magnetic + DECLINATION_DEG) % 360),
      );
    },
  );

  test('There is none until a position gives the declination', async () => {
    const phone = openPhone('android');
    const listener = jest.fn();
    phone.device.heading.watch(listener);
    await wait();
    phone.compass.hold(90);
    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('A phone with no compass says so, each time it is asked', async () => {
    const {device, compass} = openPhone('android');
    compass.present = false;
    const listener = jest.fn();
    for (let round = 0; round < 2; round++) {
      const stop = device.heading.watch(listener);
      await wait();
      stop();
    }
    expect(listener.mock.calls).toEqual([[null], [null]]);
  });

  test('The sensor stops with its last listener, even one that leaves at once', async () => {
    const {device, compass} = openPhone('android');
    device.heading.watch(() => {})();
    await wait();
    expect(compass.running).toBe(false);
    const stop = device.heading.watch(() => {});
    await wait();
    expect(compass.running).toBe(true);
    stop();
    expect(compass.running).toBe(false);
  });
});

describe('Heading on iOS', () => {
  test('It is the true heading, and none while that is invalid', async () => {
    const phone = openPhone('ios');
    const {headings, stop} = await watching(phone);
    phone.coreLocation.heading(45);
    phone.coreLocation.heading(-1);
    phone.coreLocation.heading(50);
    phone.coreLocation.heading(60, -1);
    expect(headings).toEqual([45, null, 50, null]);
    stop();
    expect(phone.coreLocation.headingOn).toBe(false);
  });

  test('A phone with no compass says so', async () => {
    const {device, coreLocation} = openPhone('ios');
    coreLocation.hasCompass = false;
    const listener = jest.fn();
    device.heading.watch(listener);
    await wait();
    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('A locked phone, which may be in a pocket, has no heading', async () => {
    const phone = openPhone('ios');
    const {headings} = await watching(phone);
    phone.coreLocation.heading(45);
    await phone.setAppState('background');
    expect(phone.coreLocation.headingOn).toBe(false);
    await phone.setAppState('active');
    phone.coreLocation.heading(90);
    expect(headings).toEqual([45, null, 90]);
  });
});

test.each(PLATFORMS)(
  'On %s a phone that is upright, upside down or face down has no heading, and a swaying hand keeps its own',
  async os => {
    const phone = openPhone(os);
    phone.device.position.watch('ambient', () => {});
    let heading: number | null = null;
    phone.device.heading.watch(next => (heading = next));
    await wait();
    phone.gnss.fix({lat: 60.17, lng: 24.94});
    const tilts = [30, 75, 90, 75, 30, -90, 180, 0];
    const headings = tilts.map(tiltDeg => {
      phone.compass.hold(100 - DECLINATION_DEG, tiltDeg);
      phone.coreLocation.heading(100, 10, tiltDeg);
      return heading;
    });
    expect(headings).toEqual([100, 100, null, null, 100, null, null, 100]);
  },
);

test('A phone on its side, as in a bag, is not held ahead', () => {
  expect(isHeldAhead({x: 0.99, y: 0, z: 0.14}, true)).toBe(false);
});

import {openPhone, PLATFORMS, wait} from './openPhone';

const UUID = 'e2c56db5-dffb-48d2-b060-d0f5a71096e0';
const OTHER_UUID = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';
/** Major 1, minor 40000, and -59 dBm at one metre. */
const frame = (uuid: string) => `4c000215${uuid.replaceAll('-', '')}00019c40c5`;

async function scanning(phone: ReturnType<typeof openPhone>, uuid = UUID) {
  const sightings: any[] = [];
  const stop = phone.device.beacons.scan([uuid], each => sightings.push(each));
  await wait();
  return {sightings, stop};
}
const isScanning = ({ble, coreLocation}: ReturnType<typeof openPhone>) =>
  ble.scanning || coreLocation.ranged.length > 0;

describe('Beacons on Android', () => {
  test("An iBeacon's frames become one sighting a second, at their mean distance", async () => {
    const phone = openPhone('android');
    const {sightings} = await scanning(phone, UUID.toUpperCase());
    phone.ble.advertise(frame(UUID), -75);
    phone.ble.advertise(frame(UUID), -83);
    await wait(3000);
    expect(sightings).toEqual([
      {id: `${UUID}:1:40000`, distanceM: 10, at: expect.any(Number)},
    ]);
  });

  test('Other beacons, other devices and cut-off frames are ignored', async () => {
    const phone = openPhone('android');
    const {sightings} = await scanning(phone);
    [frame(OTHER_UUID), frame(UUID).slice(0, -2), '4c0010050318', null].forEach(
      hex => phone.ble.advertise(hex, -60),
    );
    await wait(1000);
    expect(sightings).toEqual([]);
  });

  test('A failed scan is tried again, slowly enough for Android, and a long one is restarted', async () => {
    const phone = openPhone('android');
    await scanning(phone);
    const {starts} = phone.ble;
    phone.ble.failScan();
    await wait(29_000);
    expect(phone.ble.scanning).toBe(false);
    await wait(1000);
    expect(phone.ble.scanning).toBe(true);
    await wait(5 * 60_000);
    expect(phone.ble.starts).toBe(starts + 2);
  });

  test.each([
    [30, 1],
    [31, 2],
  ])(
    'On API %d it shows %d permission dialogs, one after another',
    async (androidApi, count) => {
      const phone = openPhone('android', {androidApi});
      phone.device.position.watch('ambient', () => {});
      await scanning(phone);
      expect(phone.dialogs).toHaveLength(count);
      expect(phone.ble.scanning).toBe(true);
    },
  );
});

test('On iOS, Core Location ranges the UUIDs, and each listener hears its own', async () => {
  const phone = openPhone('ios');
  const {sightings} = await scanning(phone);
  await scanning(phone, OTHER_UUID);
  phone.coreLocation.beacon(UUID, 1, 2, -1);
  phone.coreLocation.beacon(UUID, 1, 2, 3.5);
  phone.coreLocation.beacon(OTHER_UUID, 1, 2, 1);
  expect(sightings).toEqual([
    {id: `${UUID}:1:2`, distanceM: 3.5, at: Date.now()},
  ]);
  expect(phone.coreLocation.ranged).toEqual([UUID, OTHER_UUID]);
  expect(phone.ble.starts).toBe(0);
});

describe.each(PLATFORMS)('Scanning on %s', os => {
  test('Bluetooth is left alone until there is a beacon to look for', async () => {
    const phone = openPhone(os);
    phone.device.beacons.scan([], () => {});
    await wait();
    expect(phone.ble.created).toBe(false);
    expect(phone.dialogs).toEqual([]);
  });

  test('It is skipped while Bluetooth is off, and the state is reported', async () => {
    const phone = openPhone(os);
    const {stop} = await scanning(phone);
    const states = jest.fn();
    phone.device.beacons.watchBluetooth(states);
    phone.ble.setState('Resetting');
    phone.ble.setState('PoweredOff');
    expect(isScanning(phone)).toBe(false);
    phone.ble.setState('PoweredOn');
    await wait();
    expect(isScanning(phone)).toBe(true);
    expect(states.mock.calls.flat()).toEqual(['on', 'off', 'on']);
    stop();
    expect(isScanning(phone)).toBe(false);
  });

  test('It is skipped where Bluetooth is denied', async () => {
    const phone = openPhone(os);
    phone.allows.bluetooth = false;
    phone.ble.setState(os === 'ios' ? 'Unauthorized' : 'PoweredOn');
    const states = jest.fn();
    phone.device.beacons.watchBluetooth(states);
    await scanning(phone);
    expect(states.mock.calls.flat()).toEqual(['denied']);
    expect(isScanning(phone)).toBe(false);
  });

  test('It is skipped where location is denied', async () => {
    const phone = openPhone(os);
    phone.allows.location = false;
    await scanning(phone);
    expect(isScanning(phone)).toBe(false);
  });

  test('It goes on with the screen locked only during guidance', async () => {
    const phone = openPhone(os);
    await scanning(phone);
    const endGuidance = phone.device.power.runInBackground('guidance');
    await phone.setAppState('background');
    expect(isScanning(phone)).toBe(true);
    endGuidance();
    expect(isScanning(phone)).toBe(false);
    await phone.setAppState('active');
    expect(isScanning(phone)).toBe(true);
  });
});

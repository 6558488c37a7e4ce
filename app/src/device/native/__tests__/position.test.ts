import {moved} from '@navmap/core';

import {openPhone, PLATFORMS, wait} from './openPhone';

const MARKT = {lat: 50.7762, lng: 6.0838};
const north = (metres: number) => moved(MARKT, 0, metres);

async function watching({device}: ReturnType<typeof openPhone>, need) {
  const events: any[] = [];
  const stop = device.position.watch(need, event => events.push(event));
  await wait();
  return {events, stop, types: () => events.map(({type}) => type)};
}

describe.each(PLATFORMS)('Position on %s', os => {
  test('Guidance gets every fix, accurate and each second, with the screen locked too', async () => {
    const phone = openPhone(os);
    const {events} = await watching(phone, 'guidance');
    expect(phone.gnss.watcher).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: 0,
      interval: 1000,
      enableBackgroundLocationUpdates: true,
    });
    phone.gnss.fix(MARKT, {accuracy: 4});
    await phone.setAppState('background');
    phone.gnss.fix(north(1));
    expect(events.map(({fix}) => fix)).toEqual([
      {...MARKT, accuracyM: 4, at: expect.any(Number)},
      {...north(1), accuracyM: 5, at: Date.now()},
    ]);
    expect(phone.gnss.starts).toBe(1);
  });

  test('An ambient watcher hears each 10 m moved, and a much better fix of the same spot', async () => {
    const phone = openPhone(os);
    const {events} = await watching(phone, 'ambient');
    phone.gnss.fix(MARKT, {accuracy: 65});
    [0, 4, 9, 11, 15].forEach(metres => phone.gnss.fix(north(metres)));
    expect(events.map(({fix}) => [fix.lat, fix.accuracyM])).toEqual([
      [MARKT.lat, 65],
      [north(0).lat, 5],
      [north(11).lat, 5],
    ]);
  });

  test('One watcher follows the strongest need, and stops with the last listener', async () => {
    const phone = openPhone(os);
    const radar = await watching(phone, 'ambient');
    const guidance = await watching(phone, 'guidance');
    expect(phone.gnss.watcher.interval).toBe(1000);
    guidance.stop();
    await wait();
    expect(phone.gnss.watcher).toMatchObject({
      interval: 3000,
      enableBackgroundLocationUpdates: false,
    });
    radar.stop();
    expect(phone.gnss.watcher).toBeNull();
  });

  test('A second listener gets the current fix at once, but not one from a watcher that has stopped', async () => {
    const phone = openPhone(os);
    const first = await watching(phone, 'ambient');
    phone.gnss.fix(MARKT);
    const second = await watching(phone, 'ambient');
    expect(second.types()).toEqual(['fix']);
    first.stop();
    second.stop();
    expect((await watching(phone, 'ambient')).events).toEqual([]);
  });

  test('Without guidance, the position stops behind other apps and comes back', async () => {
    const phone = openPhone(os);
    await watching(phone, 'ambient');
    await phone.setAppState('background');
    expect(phone.gnss.watcher).toBeNull();
    await phone.setAppState('active');
    expect(phone.gnss.watcher).not.toBeNull();
  });

  test('A watch stopped before the permission is answered never starts', async () => {
    const {device, gnss} = openPhone(os);
    device.position.watch('guidance', () => {})();
    await wait();
    expect(gnss.starts).toBe(0);
  });

  test('A cached first fix and an invalid fix are dropped, and a wrong clock loses no others', async () => {
    const phone = openPhone(os);
    const {events} = await watching(phone, 'guidance');
    phone.gnss.fix(north(900), {ageMs: 600_000});
    phone.gnss.fix(north(500), {accuracy: -1});
    phone.gnss.fix(MARKT, {ageMs: 600_000});
    expect(events.map(({fix}) => fix.lat)).toEqual([MARKT.lat]);
  });

  test('Denied location is reported once, and picked up after it is allowed in Settings', async () => {
    const phone = openPhone(os);
    phone.allows.location = false;
    const {types} = await watching(phone, 'ambient');
    await wait(20_000);
    expect(phone.dialogs).toHaveLength(os === 'android' ? 1 : 0);
    phone.device.openSystemSettings();
    expect(phone.linking.openSettings).toHaveBeenCalled();
    await phone.setAppState('background');
    phone.allows.location = true;
    await phone.setAppState('active');
    phone.gnss.fix(MARKT);
    expect(types()).toEqual(['denied', 'fix']);
  });

  test('Location that is switched off is unavailable, and works once it is on', async () => {
    const phone = openPhone(os);
    phone.gnss.switchedOn = false;
    const {types} = await watching(phone, 'guidance');
    await wait(11_000);
    phone.gnss.switchedOn = true;
    await wait(5000);
    phone.gnss.fix(MARKT);
    phone.gnss.fail(2);
    phone.gnss.fail(1);
    expect(types()).toEqual(['unavailable', 'fix', 'unavailable', 'denied']);
  });
});

import {distanceM, moved} from '@navmap/core';

import {Walker} from '../../../../core/src/guidance/__tests__/routes';
import {describeWithRealData} from '../realData';
import {openRealCity, type RealCity} from './realCity';

describeWithRealData('what is heard around Zurich main station', () => {
  let city: RealCity;
  beforeAll(async () => {
    city = await openRealCity('zurich-hb.osm.pbf');
  }, 60_000);

  const toMigros = {
    origin: {lat: 47.3778, lng: 8.536},
    placeId: 'n6551162306',
    profile: 'wheelchair',
  };
  const liftOf = ({steps}) => steps.find(({kind}) => kind === 'lift');

  test('the signals on Bahnhofquai have a button and vibrate', () => {
    const route = city.route({
      origin: {lat: 47.3772, lng: 8.5421},
      placeId: 'n4424695481',
      profile: 'walk_blind',
      needs: {avoidStairs: true},
    });
    expect(new Walker(route).walkTo().texts.join()).toContain(
      'Crossing ahead: Bahnhofquai, signals. Push button, vibration',
    );
  });

  test('Migros, a few metres from the lift, is arrived at on reaching it', () => {
    const route = city.route(toMigros);
    const trip = new Walker(route);
    trip.walkTo(liftOf(trip.state.line).alongM).stay(25);
    expect(trip.texts.join()).not.toMatch(/arrived/);
    expect(trip.walkTo().stay(2).texts.at(-1)).toMatch(/arrived near Migros/);
  });

  test.each([0, 90, 180, 270])(
    'its broken lift is not offered again from %i° of it',
    bearing => {
      const {lat, lng} = liftOf(city.route(toMigros));
      const origin = {...moved({lat, lng}, bearing, 30), floor: 0};
      const round = city.route({
        ...toMigros,
        origin,
        avoid: [{lat, lng, floor: 0}],
      });
      expect(distanceM(liftOf(round), {lat, lng})).toBeGreaterThan(5);
    },
  );
});

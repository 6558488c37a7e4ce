import type {CityInfo, LatLng} from '@navmap/core';
import zoneAt from '@photostructure/tz-lookup';
import {getCountries} from 'libphonenumber-js';

/** Node 20 has the property, and later versions the method. */
type ZonedLocale = Intl.Locale & {
  timeZones?: string[];
  getTimeZones?(): string[];
};

function zonesOf(region: string): string[] {
  const locale: ZonedLocale = new Intl.Locale('und', {region});
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

/** `mapped` is the country that the addresses name. It comes first, as zones are only roughly drawn near a border. */
export function zoneAndCountry(
  {lat, lng}: LatLng,
  mapped?: string,
): Pick<CityInfo, 'timeZone' | 'country'> {
  const {timeZone} = new Intl.DateTimeFormat('en', {
    timeZone: zoneAt(lat, lng),
  }).resolvedOptions();
  const countries = getCountries();
  const country =
    countries.find(code => code === mapped?.toUpperCase()) ??
    countries.find(code => zonesOf(code).includes(timeZone));
  const zones = country ? zonesOf(country) : [];
  return {
    timeZone: zones.length === 1 ? zones[0] : timeZone,
    country: country ?? null,
  };
}

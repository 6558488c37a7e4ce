import type {CityInfo} from '@navmap/core';
import type {HoursReader, Openness} from '@navmap/engine';
import {IANAZone} from 'luxon';
import OpeningHours, {type nominatim_object} from 'opening_hours';

const MINUTE_MS = 60_000;
const MINUTES_KEPT = 128;
const SUN_MINUTES_PER_DEGREE = 4;

function cached<K, V>(make: (key: K) => V, most = Infinity): (key: K) => V {
  const made = new Map<K, V>();
  return key => {
    if (made.size > most) {
      made.clear();
    }
    return (made.has(key) ? made : made.set(key, make(key))).get(key)!;
  };
}

/** Hours are given to the minute, and all requests ask about the next hour or two. */
function byMinute<V>(make: (atMs: number) => V) {
  const ofMinute = cached(
    (minute: number) => make(minute * MINUTE_MS),
    MINUTES_KEPT,
  );
  return (atMs: number) => ofMinute(Math.floor(atMs / MINUTE_MS));
}

/** A date that reads in the process's zone, the only one that the library knows, as the city's clocks do. */
function cityClock(zone: IANAZone, atMs: number) {
  const wall = new Date(atMs + zone.offset(atMs) * MINUTE_MS);
  const date = new Date(wall.toISOString().replace('Z', ''));
  return {
    // The hour that the process's zone skips in spring cannot be written.
    date: date.getHours() === wall.getUTCHours() ? date : null,
    minutesAhead: Math.round((date.getTime() - atMs) / MINUTE_MS),
  };
}

export function hoursReaderFor({
  timeZone,
  country,
  centre,
}: Pick<CityInfo, 'timeZone' | 'country' | 'centre'>): HoursReader {
  const zone = IANAZone.create(timeZone);

  function parse(hours: string, minutesAhead: number) {
    // The sun is moved as far as the clock was, so that it sets at the city's time.
    const lng = centre.lng - minutesAhead / SUN_MINUTES_PER_DEGREE;
    // Its types ask for numbers, and its code for text.
    const where = {
      lat: String(centre.lat),
      lon: String(lng),
      address: {country_code: country?.toLowerCase()},
    } as unknown as nominatim_object;
    try {
      return new OpeningHours(hours, where);
    } catch {
      return null;
    }
  }

  const clockAt = byMinute(atMs => cityClock(zone, atMs));

  return cached(hours => {
    const rulesFor = cached((minutes: number) => parse(hours, minutes));
    if (!rulesFor(0)) {
      return null;
    }
    const followsSun = /sun|dawn|dusk/i.test(hours);
    return byMinute((atMs): Openness => {
      const {date, minutesAhead} = clockAt(atMs);
      const rules = rulesFor(followsSun ? minutesAhead : 0);
      try {
        const state = date && rules?.getStateString(date, true);
        return state === 'closed' ? 'shut' : (state ?? 'unknown');
      } catch {
        // A day with no sunset, or a year whose holidays it does not know.
        return 'unknown';
      }
    });
  });
}

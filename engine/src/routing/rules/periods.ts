import type {Openness} from '@navmap/core';

import {seasons, type Period} from '../../pack/facts';
import type {HoursReader} from '../../pack/hours';

const NORTHERN_MONTHS = ['Mar-May', 'Jun-Aug', 'Sep-Nov', 'Dec-Feb'];

/** Whether something is open at a moment, by all of its periods. What cannot be read is `unknown`. */
export function opennessReader(readHours: HoursReader, lat: number) {
  const hoursOf = ({when}: Period) =>
    typeof when === 'string'
      ? when
      : when
          .map(
            season =>
              NORTHERN_MONTHS[
                (seasons.indexOf(season) + (lat < 0 ? 2 : 0)) % 4
              ],
          )
          .join(',');

  return (periods: Period[], atMs: number): Openness => {
    let openness: Openness = 'open';
    for (const period of periods) {
      const state = readHours(hoursOf(period))?.(atMs) ?? 'unknown';
      if (state === 'unknown') {
        openness = state;
      } else if ((state === 'open') === period.shuts) {
        return 'shut';
      }
    }
    return openness;
  };
}

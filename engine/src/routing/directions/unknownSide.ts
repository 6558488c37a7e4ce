import {
  bearingBetween,
  metresBetween,
  skewDeg,
} from '../../geometry/sightlines';
import {isStreet} from '../../pack/network';
import type {Feature} from './features';
import type {Trace} from './Trace';

/** A street at more than this to the one that the route sets off along is another street. */
const ACROSS_DEG = 30;
const SETTING_OFF_M = 5;

/** A start in the middle of a street may be on its far side from where the route goes. `told` are the route's crossings. */
export function findUnknownSide(trace: Trace, told: Feature[]): Feature[] {
  const {spots, start} = trace;
  const own = spots[0].way;
  const heading = trace.headingFrom(0, SETTING_OFF_M);
  const isCrossedAtOnce = (name: string) =>
    told.some(
      feature =>
        feature.type === 'crossing' &&
        spots[feature.from].atM <= SETTING_OFF_M &&
        // Farther off, it is another carriageway of the same name.
        metresBetween(start.from, spots[feature.middle]) <= SETTING_OFF_M &&
        feature.crossing.names.includes(name),
    );
  const names = start.streets
    .filter(
      ({way, a, b}) =>
        !isStreet(own) ||
        (skewDeg(heading, bearingBetween(a, b)) > ACROSS_DEG &&
          (way !== own || trace.pointAt(0).junction)),
    )
    .map(({way}) => way.name)
    .filter(name => !isCrossedAtOnce(name));
  return names.length > 0
    ? [
        {
          type: 'unknownSide',
          from: 0,
          to: 0,
          names: [...new Set(names)].filter(Boolean),
        },
      ]
    : [];
}

import type {NearbyAnswer} from '../../contract';
import {bearingDeg, distanceM, turnDeg} from '../../geometry';
import type {Position} from '../../positioning';
import {NEEDS_CONNECTION} from '../connection';
import {
  capitalised,
  compassPoint,
  floorWords,
  spokenDistance,
} from '../measures';

type Here = NearbyAnswer['here'];

const NO_ANSWER_WORDS = {
  asking: 'Finding the address',
  offline: `${NEEDS_CONNECTION} to find the address`,
  failed: 'The address could not be found',
};
type NoAnswer = keyof typeof NO_ANSWER_WORDS;

const AT_BEACON_M = 6;
const ROUGH_FROM_M = 25;
const ROAD_WITHIN_M = 30;
/** A street is mapped as its middle line, and this close to that one may be standing on it. */
const ROAD_HALF_WIDTH_M = 3;

interface Whereabouts {
  place: string;
  /** Null with no compass. */
  facing: string | null;
  note: string | null;
}

/** Such a position needs no address, and so no connection. */
export function isAtBeacon({source, beacon, accuracyM}: Position): boolean {
  return (
    source === 'beacon' &&
    Boolean(beacon?.announceText) &&
    accuracyM <= AT_BEACON_M
  );
}

const zoneOf = ({beacon}: Position) => beacon?.announceText.replace(/\.$/, '');

function addressWords(here: Here | NoAnswer): string {
  if (typeof here === 'string') {
    return NO_ANSWER_WORDS[here];
  }
  const {address, street} = here;
  if (address && street && !address.includes(street)) {
    return `Near ${address}, by ${street}`;
  }
  const name = address ?? street;
  return name ? `Near ${name}` : 'No address or street is mapped here';
}

/** Only where the road is farther off than the position could be wrong, or it might lie on any side. */
function roadWords(position: Position, here: Here | NoAnswer, heading: number) {
  if (
    typeof here === 'string' ||
    !here.streetPoint ||
    position.floor !== null
  ) {
    return null;
  }
  const awayM = distanceM(position, here.streetPoint);
  if (
    awayM <= Math.max(position.accuracyM, ROAD_HALF_WIDTH_M) ||
    awayM > ROAD_WITHIN_M
  ) {
    return null;
  }
  const turn = turnDeg(heading, bearingDeg(position, here.streetPoint));
  const sides = ['ahead', 'on your right', 'behind you', 'on your left'];
  // Named, since it is only the nearest one, and may be a square.
  return `road ${sides[(Math.round(turn / 90) + 4) % 4]}: ${here.street}`;
}

function noteWords(position: Position): string | null {
  const zone = zoneOf(position);
  if (zone) {
    return `Nearest beacon: ${zone}`;
  }
  if (position.floor !== null) {
    return 'The floor is that of the last beacon heard';
  }
  return position.accuracyM > ROUGH_FROM_M
    ? `Your position may be off by ${spokenDistance(position.accuracyM)}`
    : null;
}

export function whereabouts(
  position: Position,
  here: Here | NoAnswer,
  heading: number | null,
): Whereabouts {
  const zone = isAtBeacon(position) && zoneOf(position);
  const floor = position.floor !== null && floorWords(position.floor);
  const place = zone
    ? [floor, zone].filter(Boolean).join(', ')
    : [floor, addressWords(here)].filter(Boolean).join('. ');
  const facing =
    heading === null
      ? null
      : [
          `Facing ${compassPoint(heading)}`,
          !zone && roadWords(position, here, heading),
        ]
          .filter(Boolean)
          .join(', ');
  return {
    place: capitalised(place),
    facing,
    note: zone ? null : noteWords(position),
  };
}

export function spokenWhereabouts({place, facing, note}: Whereabouts): string {
  return `${[place, facing, note].filter(Boolean).join('. ')}.`;
}

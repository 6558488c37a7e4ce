import type {Facility, LatLng} from '../../contract';
import {bearingDeg, distanceM} from '../../geometry';
import type {Coverage, Filtered} from '../../layers';
import {hiddenWords} from '../counts';
import {compassPoint, counted, spokenDistance} from '../measures';

interface Rooms {
  names: string[];
  unnamed: number;
  hasStairs: boolean;
}

/** What a list of room names leaves out. */
export function roomRemarks({names, unnamed, hasStairs}: Rooms): string[] {
  return [
    unnamed > 0 ? `${counted(unnamed, 'room')} with no name on the map` : '',
    names.length + unnamed === 0 ? 'No rooms are mapped' : '',
    hasStairs ? 'This floor has stairs' : '',
  ].filter(Boolean);
}

/** "Floor 1. 2 facilities and 6 rooms listed. 1 hidden by your layers." */
export function floorSummaryWords(
  floorName: string,
  {names}: Rooms,
  {shown, hidden}: Filtered<Facility>,
  coverage: Coverage,
): string {
  const listed = `${counted(shown.length, 'facility', 'facilities')} and ${counted(names.length, 'room')} listed`;
  return `${[floorName, listed, hiddenWords(hidden, coverage)].filter(Boolean).join('. ')}.`;
}

/** Where one comes onto a floor. */
export interface Landing extends LatLng {
  kind: 'lift' | 'stairs';
  /** The floor has no other of its kind. */
  isOnly: boolean;
  /** A named room beside it. */
  room?: string;
}

const BESIDE_M = 4;

/** "About 20 metres east of the lift by Foyer", in a straight line. */
export function fromLandingWords(at: LatLng, landing: Landing): string {
  const {kind, isOnly, room} = landing;
  const oneOfSeveral = room ? `${kind} by ${room}` : `nearest ${kind}`;
  const name = isOnly ? kind : oneOfSeveral;
  const awayM = distanceM(landing, at);
  return awayM < BESIDE_M
    ? `Beside the ${name}`
    : `About ${spokenDistance(awayM)} ${compassPoint(bearingDeg(landing, at))} of the ${name}`;
}

/** Whose it is: a shop's toilet may be only for its customers. */
export const holderWords = ({type}: Facility, placeName: string) =>
  `${type === 'entrance' ? 'Leads to' : 'Part of'} ${placeName}`;

import type {Facility} from '../../contract';
import type {Coverage, Filtered} from '../../layers';
import {hiddenWords} from '../counts';
import {counted} from '../measures';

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

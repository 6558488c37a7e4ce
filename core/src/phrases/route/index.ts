export {
  accessWarning,
  arrivalHelp,
  arrivalName,
  goalName,
  GUESSED_DOOR_WORDS,
  isGuessedDoor,
  remainderWords,
  type Ending,
} from './arrival';
export {flightWords, floorName} from './climbs';
export * from './cues';
export {hazardWords} from './hazards';
export * from './instructions';
export * from './notices';
export {STRAIGHT_UNDER_DEG, type Action} from './turns';
export {keepTrafficWords, wayName} from './ways';

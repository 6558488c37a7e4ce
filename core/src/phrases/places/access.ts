import type {Access, Edition, FacilityType} from '../../contract';

const ACCESS_WORDS: Record<Edition, Record<Access, string>> = {
  wheelchair: {
    yes: 'Accessible',
    limited: 'Limited access',
    no: 'Not accessible',
    unknown: 'Access unknown',
  },
  // The data describes wheelchair access, so a blind traveller is told just that.
  blind: {
    yes: 'Step-free',
    limited: 'Partly wheelchair accessible',
    no: 'Not wheelchair accessible',
    unknown: 'Wheelchair access unknown',
  },
};

export function accessWords(access: Access, edition: Edition): string {
  return ACCESS_WORDS[edition][access];
}

export const FACILITY_NOUNS: Record<FacilityType, string> = {
  entrance: 'entrance',
  toilet: 'toilet',
  lift: 'lift',
  ramp: 'ramp',
  parking: 'accessible parking',
  tactile_path: 'tactile path',
  service_desk: 'service desk',
};

/** For a door of which only its place's access is known. */
export function placeAccessWords(access: Access, edition: Edition): string {
  return access === 'limited' && edition === 'wheelchair'
    ? 'Place has limited access'
    : `Place ${accessWords(access, edition).toLowerCase()}`;
}

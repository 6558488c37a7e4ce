import {
  mdiDotsGrid,
  mdiElevatorPassenger,
  mdiHumanMaleFemale,
  mdiInformation,
  mdiParking,
} from '@mdi/js';
import type {FacilityType} from '@navmap/core';

/** Solid, as the icon set's doors are too thin for a marker. */
const DOOR =
  'M7 2.5H17Q18.5 2.5 18.5 4V19.5H21.5V21.5H2.5V19.5H5.5V4Q5.5 2.5 7 2.5M15 10.4A1.6 1.6 0 0 0 15 13.6A1.6 1.6 0 0 0 15 10.4Z';
/** A slope with an arrow up it. The icon set has no ramp. */
const RAMP =
  'M1 21H23V10L1 21M3.6 13.9L2.7 12.1L12.2 7.35L11.1 5.1L17.5 5.8L14.2 11.35L13.1 9.15Z';

export const FACILITY_ICONS: Record<FacilityType, string> = {
  entrance: DOOR,
  toilet: mdiHumanMaleFemale,
  lift: mdiElevatorPassenger,
  ramp: RAMP,
  parking: mdiParking,
  tactile_path: mdiDotsGrid,
  service_desk: mdiInformation,
};

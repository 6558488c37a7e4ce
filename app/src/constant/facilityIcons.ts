import {
  mdiDoorOpen,
  mdiDotsGrid,
  mdiElevatorPassenger,
  mdiHumanMaleFemale,
  mdiInformation,
  mdiParking,
} from '@mdi/js';
import type {FacilityType} from '@navmap/core';

/** A slope with an arrow up it. The icon set has no ramp. */
const RAMP =
  'M1 21H23V10L1 21M3.6 13.9L2.7 12.1L12.2 7.35L11.1 5.1L17.5 5.8L14.2 11.35L13.1 9.15Z';

export const FACILITY_ICONS: Record<FacilityType, string> = {
  entrance: mdiDoorOpen,
  toilet: mdiHumanMaleFemale,
  lift: mdiElevatorPassenger,
  ramp: RAMP,
  parking: mdiParking,
  tactile_path: mdiDotsGrid,
  service_desk: mdiInformation,
};

// The name and the fingerprint of each value that the team can change, for stamps and for the history.
import type {LatLng} from '@navmap/core';

import {cellOf, NONE} from './cells';
import {fingerprintOf} from './stamp';
import {
  type Correction,
  type Field,
  FIELDS,
  type Floor,
  type Kind,
  KINDS,
  type TeamRecords,
} from './teamRecords';

const STEPS_PER_DEGREE = 1e7;
const DIGITS_PER_COORDINATE = 8;

export const recordKey = (kind: Kind, id: string) => `${kind}\n${id}`;
export const fieldKey = (kind: Kind, id: string, field: Field) =>
  `${recordKey(kind, id)}\n${field}`;
export const sharingKey = (doorId: string, placeId: string) =>
  `sharing\n${doorId}\n${placeId}`;
export const floorKey = (buildingId: string, level: number) =>
  `floor\n${buildingId}\n${level}`;

/** A position is one value, which goes by `lat`. */
export const stampedFields = (kind: Kind) =>
  FIELDS[kind].all.filter(field => field !== 'lng');

const coordinateFingerprint = (degrees: number) =>
  Math.round((degrees + 180) * STEPS_PER_DEGREE)
    .toString(16)
    .padStart(DIGITS_PER_COORDINATE, '0');

/** A position's fingerprint can be read back, since a spreadsheet may round the cells. */
export function positionIn(fingerprint: string): LatLng {
  const degrees = (digits: string) =>
    (parseInt(digits, 16) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return {
    lat: degrees(fingerprint.slice(0, DIGITS_PER_COORDINATE)),
    lng: degrees(fingerprint.slice(DIGITS_PER_COORDINATE)),
  };
}

export function fieldFingerprint(values: Correction, field: Field): string {
  const {lat, lng} = values;
  if (field === 'lat' && lat !== undefined && lng !== undefined) {
    return coordinateFingerprint(lat) + coordinateFingerprint(lng);
  }
  const value = field === 'removed' ? Boolean(values.removed) : values[field];
  return fingerprintOf(value === undefined ? NONE : cellOf(value));
}

export const sharingFingerprint = (serves: boolean) =>
  fingerprintOf(cellOf(serves));

export const floorContent = (floor: Floor | null | undefined) =>
  JSON.stringify([
    floor?.name,
    floor?.geojson.features.map(({properties, geometry}) => [
      properties.kind,
      properties.name,
      geometry.coordinates,
    ]),
  ]);

export const floorFingerprint = (floor: Floor | null | undefined) =>
  fingerprintOf(floorContent(floor));

/** All that the team says, as fingerprints by key. A place's time only follows from the rest. */
export function teamFingerprints(team: TeamRecords): Map<string, string> {
  const fingerprints = new Map<string, string>();
  for (const kind of KINDS) {
    for (const [id, correction] of team.corrections[kind]) {
      for (const field of stampedFields(kind)) {
        if (field in correction && field !== 'updatedAt') {
          fingerprints.set(
            fieldKey(kind, id, field),
            fieldFingerprint(correction, field),
          );
        }
      }
    }
  }
  for (const [doorId, users] of team.doorUsers) {
    for (const [placeId, serves] of users) {
      fingerprints.set(sharingKey(doorId, placeId), sharingFingerprint(serves));
    }
  }
  for (const [buildingId, levels] of team.floors) {
    for (const [level, floor] of levels) {
      fingerprints.set(floorKey(buildingId, level), floorFingerprint(floor));
    }
  }
  return fingerprints;
}

import {isHouseOrStreet} from '@navmap/core';
import type {CityRecords} from '@navmap/engine';

import {cellOf, NONE} from './cells';
import {COMMENT_MARK, INDOOR, RECORD_COLUMN} from './columns';
import {Overlay} from './Overlay';
import {
  fieldKey,
  fieldFingerprint,
  floorKey,
  floorFingerprint,
  recordKey,
  sharingKey,
  sharingFingerprint,
  stampedFields,
} from './fingerprints';
import {type SpreadsheetRow, toSpreadsheetCsv} from './spreadsheetCsv';
import {type Mark, STAMP, stampFor} from './stamp';
import {
  FIELDS,
  type Floor,
  type Kind,
  noTeamRecords,
  STANDALONE_FIELDS,
  type TeamRecords,
} from './teamRecords';

const KIND_OF = {
  places: 'place',
  entrances: 'entrance',
  facilities: 'facility',
  beacons: 'beacon',
  closures: 'closure',
} as const satisfies Record<string, Kind>;

type ExportChoice = keyof typeof KIND_OF | 'indoor';
export const exportChoices = [
  ...Object.keys(KIND_OF),
  'indoor',
] as ExportChoice[];

/** Only to find a row by. */
const PLACE_NAME_COLUMN = `${COMMENT_MARK}place`;
// prettier-ignore
const ALL_COLUMNS = [
  RECORD_COLUMN, 'id', 'placeId', PLACE_NAME_COLUMN, 'name', 'type', 'category', 'address', 'buildingId', 'floor', 'lat', 'lng',
  'access', 'stepFree', 'editions', 'note', 'accessibilityNote', 'announceText', 'until', 'removed', 'updatedAt', INDOOR.column, STAMP,
];

/**
 * The city's records, for `navmap import` to take back. With no choice it is one CSV, which holds all
 * that the team has ever said.
 */
export function exportRecords(
  map: CityRecords,
  team: TeamRecords | undefined,
  only?: ExportChoice,
): string {
  const overlay = new Overlay(map, team ?? noTeamRecords());
  if (only === 'indoor') {
    return indoorGeoJson(overlay);
  }
  if (only) {
    const kind = KIND_OF[only];
    const own = ['id', ...FIELDS[kind].all, STAMP];
    const columns = ALL_COLUMNS.filter(column =>
      own.includes(column === PLACE_NAME_COLUMN ? 'placeId' : column),
    );
    return toSpreadsheetCsv(columns, rowsOf(overlay, kind));
  }
  const shapes = indoorFeatures(overlay, (buildingId, level) =>
    overlay.hasTeamFloor(buildingId, level),
  );
  return toSpreadsheetCsv(ALL_COLUMNS, [
    ...Object.values(KIND_OF).flatMap(kind => rowsOf(overlay, kind)),
    ...shapes.map(shape => ({
      [RECORD_COLUMN]: INDOOR.kind,
      [INDOOR.column]: JSON.stringify(shape),
    })),
  ]);
}

const markOf = (
  {team}: Overlay,
  key: string,
  fingerprint: string,
  isTeams: boolean,
): Mark => ({
  fingerprint,
  changedAt: (isTeams && team.changes.get(key)?.at) || 0,
});

function rowsOf(overlay: Overlay, kind: Kind): SpreadsheetRow[] {
  const rowFor = (id: string, placeId: string | undefined) => ({
    [RECORD_COLUMN]: kind,
    id,
    placeId,
    [PLACE_NAME_COLUMN]: placeId && overlay.current('place', placeId)?.name,
  });
  // Houses and streets outnumber the rest several times. They can still be corrected by their ids.
  const isWorthARow = (id: string) => {
    const {placeId = id} = kind === 'entrance' ? overlay.known(kind, id)! : {};
    const place =
      kind === 'place' || kind === 'entrance'
        ? overlay.mapPlaces.get(placeId)
        : undefined;
    return (
      !(place && isHouseOrStreet(place)) ||
      overlay.team.corrections[kind].has(id) ||
      overlay.team.doorUsers.has(id)
    );
  };
  return overlay
    .ids(kind)
    .filter(isWorthARow)
    .flatMap(id => {
      const record = overlay.known(kind, id)!;
      const correction = overlay.team.corrections[kind].get(id) ?? {};
      const fields =
        kind === 'place' && overlay.standsAlone(id)
          ? STANDALONE_FIELDS
          : FIELDS[kind].all;
      const cells = fields.flatMap(field => {
        const value = record[field];
        const cell = value === undefined ? NONE : cellOf(value);
        // Left blank, step-free follows a change of access, which it would otherwise contradict.
        const isImplied = cell === NONE || field === 'stepFree';
        return isImplied && !(field in correction) ? [] : [[field, cell]];
      });
      const marks = stampedFields(kind).map(field =>
        // Step-free is blank even where it is known, so whatever is typed there is an edit.
        field === 'stepFree' && !(field in correction)
          ? undefined
          : markOf(
              overlay,
              fieldKey(kind, id, field),
              fieldFingerprint(record, field),
              field in correction,
            ),
      );
      const users = kind === 'entrance' ? overlay.team.doorUsers.get(id) : [];
      return [
        {
          ...rowFor(id, record.placeId),
          ...Object.fromEntries(cells),
          [STAMP]: stampFor(recordKey(kind, id), marks),
        },
        ...[...(users ?? [])].map(([placeId, serves]) => {
          const key = sharingKey(id, placeId);
          return {
            ...rowFor(id, placeId),
            removed: serves ? undefined : cellOf(true),
            [STAMP]: stampFor(key, [
              markOf(overlay, key, sharingFingerprint(serves), true),
            ]),
          };
        }),
      ];
    });
}

function featuresOf(
  overlay: Overlay,
  buildingId: string,
  level: number,
  floor: Floor | null,
) {
  const key = floorKey(buildingId, level);
  const mark = markOf(
    overlay,
    key,
    floorFingerprint(floor),
    overlay.hasTeamFloor(buildingId, level),
  );
  const where = {buildingId, level, [STAMP]: stampFor(key, [mark])};
  return floor
    ? floor.geojson.features.map(({type, properties, geometry}): object => ({
        type,
        properties: {...where, floorName: floor.name, ...properties},
        geometry,
      }))
    : [
        {
          type: 'Feature',
          properties: {...where, removed: true},
          geometry: null,
        },
      ];
}

function indoorFeatures(
  overlay: Overlay,
  isWanted: (buildingId: string, level: number) => boolean,
) {
  return overlay.buildingsWithFloors().flatMap(buildingId =>
    overlay
      .levels(buildingId)
      .filter(([level]) => isWanted(buildingId, level))
      .flatMap(([level, floor]) =>
        featuresOf(overlay, buildingId, level, floor),
      ),
  );
}

function indoorGeoJson(overlay: Overlay): string {
  const features = indoorFeatures(overlay, () => true);
  const lines = features.map(feature => JSON.stringify(feature));
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
}

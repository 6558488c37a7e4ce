import {columnKey, type Header, type Row} from '../table/Row';
import {beaconIdOf, idIn, keywordIn, oneOf} from './cells';
import type {Overlay} from './Overlay';
import {STAMP} from './stamp';
import {FIELDS, type Kind, KINDS} from './teamRecords';

/** Says a row's kind, where one file holds several. */
export const RECORD_COLUMN = 'record';
/** A row of this kind holds one shape of an indoor floor, as GeoJSON. */
export const INDOOR = {kind: 'indoor', column: 'geojson'} as const;
/** A heading that starts with this is the team's own, and its column is not read. */
export const COMMENT_MARK = '#';

export const ALIASES = {
  latitude: 'lat',
  longitude: 'lng',
  lon: 'lng',
  long: 'lng',
};

function columnsOf(kind: Kind): string[] {
  const {all} = FIELDS[kind];
  return ['id', ...all, ...(all.includes('access') ? ['accessible'] : [])];
}

const RECORD_COLUMNS = [...new Set(KINDS.flatMap(columnsOf))];
const KNOWN_COLUMNS = [...RECORD_COLUMNS, RECORD_COLUMN, INDOOR.column, STAMP];
const ABOUT_ACCESS = /access|wheelchair|step/;

/** One letter more, fewer or different, or the same letters in another order. */
function isSlipFor(key: string, known: string): boolean {
  const sorted = (word: string) => [...word].sort().join('');
  const shortened = (word: string) => [
    word,
    ...[...word].map((_, i) => word.slice(0, i) + word.slice(i + 1)),
  ];
  return (
    sorted(key) === sorted(known) ||
    (known.length > 3 &&
      shortened(key).some(one => shortened(known).includes(one)))
  );
}

/** The headings that no record has. One that looks meant to be read is refused, lest its corrections be lost. */
export function skippedColumns(header: Header): string[] {
  const knownKeys = KNOWN_COLUMNS.map(columnKey);
  return header.names.filter((name, index) => {
    const key = header.keyAt(index);
    if (!name || name.startsWith(COMMENT_MARK) || knownKeys.includes(key)) {
      return false;
    }
    const meant =
      KNOWN_COLUMNS.find((_, i) => isSlipFor(key, knownKeys[i])) ??
      (ABOUT_ACCESS.test(key) && 'access or stepFree');
    if (meant) {
      throw header.fault(
        name,
        `No record has this column. Rename it ${meant}, or start its heading with ${COMMENT_MARK} to have it skipped.`,
      );
    }
    return true;
  });
}

export function statedKind(row: Row) {
  return row.cell(RECORD_COLUMN)
    ? oneOf(row, RECORD_COLUMN, [...KINDS, INDOOR.kind])
    : undefined;
}

/** The kinds that have the most of these columns. */
function bestFitting(columns: string[], kinds: readonly Kind[]): Kind[] {
  const fit = (kind: Kind) =>
    columnsOf(kind).filter(column => columns.includes(column)).length;
  const best = Math.max(...kinds.map(fit));
  return kinds.filter(kind => fit(kind) === best);
}

function kindOf(row: Row, id: string, overlay: Overlay): Kind {
  const present = RECORD_COLUMNS.filter(column => row.header.has(column));
  // Its other columns are common ones, so only a date or a known id tells a closure.
  const kinds = KINDS.filter(
    kind =>
      kind !== 'closure' || row.header.has('until') || overlay.known(kind, id),
  );
  const fitting = bestFitting(present, kinds);
  const existing = fitting.filter(kind =>
    overlay.known(kind, kind === 'beacon' ? (beaconIdOf(id) ?? id) : id),
  );
  if (
    existing.length === 1 ||
    (existing.length > 0 && overlay.standsAlone(id))
  ) {
    return existing[0];
  }
  if (fitting.length === 1) {
    return fitting[0];
  }
  // A name and a position with no placeId can only be a new place. Other columns in common prove nothing.
  const isNewPlace =
    existing.length === 0 &&
    !row.header.has('placeId') &&
    FIELDS.place.needed.every(field => row.header.has(field));
  if (isNewPlace) {
    return 'place';
  }
  const guessed = overlay.map.entrances.find(
    door => door.approximate && door.id === id,
  );
  if (guessed && existing.length === 0) {
    row.reject(
      'id',
      `is only a guess at where a door is. Add the real door, with placeId ${guessed.placeId}, name, lat and lng.`,
    );
  }
  const fix = `say its kind in a column named ${RECORD_COLUMN}.`;
  return row.reject(
    'id',
    existing.length > 0
      ? `is the id of both ${existing.join(' and ')}, so ${fix}`
      : `is not the id of any ${fitting.join(' or ')}. To add it, give it all its columns, or ${fix}`,
  );
}

export interface Subject {
  row: Row;
  kind: Kind;
  id: string;
}

/** Which record a row is about: by its `record` cell, else by the file's columns, else by its id. */
export function subjectOf(
  row: Row,
  stated: Kind | undefined,
  overlay: Overlay,
): Subject {
  const id = idIn(row, 'id');
  const named = stated ?? kindOf(row, id, overlay);
  // An entrance's facility is derived from the entrance, so that is the record to change.
  const isDoor =
    named === 'facility' &&
    (row.cell('type')
      ? keywordIn(row, 'type') === 'entrance'
      : !overlay.known(named, id) && overlay.known('entrance', id));
  const kind = isDoor ? 'entrance' : named;
  const stray = RECORD_COLUMNS.find(
    column => row.cell(column) && !columnsOf(named).includes(column),
  );
  if (stray) {
    row.fail(
      stray,
      `This row is about a record of kind ${named}, which has no ${stray}.`,
    );
  }
  if (kind !== 'beacon') {
    return {row, kind, id};
  }
  return {
    row,
    kind,
    id:
      beaconIdOf(id) ??
      row.reject(
        'id',
        'is not UUID:major:minor, with major and minor from 0 to 65535.',
      ),
  };
}

import type {Bounds} from '@navmap/core';

import {cellOf, NONE} from './cells';
import type {Subject} from './columns';
import type {Overlay} from './Overlay';
import {positionFault} from './positions';
import type {Statement} from './readStatement';
import {
  type Correction,
  type Field,
  FIELDS,
  innerMap,
  STANDALONE_FIELDS,
} from './teamRecords';

/** About 10 cm. A spreadsheet may round this much off a position that nobody has touched. */
const SAME_DEGREES = 1e-6;

export type Outcome = 'added' | 'corrected' | 'removed' | 'unchanged';

export function isSame(field: Field, a: Correction, b: Correction): boolean {
  const [one, other] = [a[field], b[field]];
  if (field === 'removed') {
    return Boolean(one) === Boolean(other);
  }
  if (one === undefined || other === undefined) {
    return one === other;
  }
  return field === 'lat' || field === 'lng'
    ? Math.abs(Number(one) - Number(other)) < SAME_DEGREES
    : cellOf(one) === cellOf(other);
}

export const fieldsIn = (values: Correction) => Object.keys(values) as Field[];

/** Stores where a row differs from its record, and nothing else. */
export function correctRecord(
  overlay: Overlay,
  {subject, stated, time, origin}: Statement,
  context: {bounds: Bounds; now: string},
): Outcome {
  const {row, kind, id} = subject;
  const before = overlay.known(kind, id);
  const changes: Correction = Object.fromEntries(
    fieldsIn(stated)
      .filter(field => !isSame(field, stated, before ?? {}))
      .map(field => [field, stated[field]]),
  );
  // An export may hold the correction of a record that the map has dropped.
  if (!before && origin === 'typed') {
    checkNew(overlay, subject, stated);
  }
  if (fieldsIn(changes).length === 0) {
    return 'unchanged';
  }
  if (kind === 'place' && overlay.standsAlone(id)) {
    const field = fieldsIn(changes).find(f => !STANDALONE_FIELDS.includes(f));
    if (field) {
      row.fail(field, standsAloneCause(id));
    }
  }
  if ('lat' in changes || 'lng' in changes) {
    const {lat = NaN, lng = NaN} = {...before, ...stated};
    const fault = positionFault({lat, lng}, context.bounds);
    if (fault) {
      row.fail('lat' in changes ? 'lat' : 'lng', fault);
    }
    Object.assign(changes, {lat, lng});
  }

  const corrections = overlay.team.corrections[kind];
  const original = overlay.original(kind, id) ?? {};
  const correction = {...corrections.get(id), ...changes};
  dropWhatTheMapSays(correction, original, fieldsIn(changes));
  if (kind === 'entrance' && ('access' in changes || 'stepFree' in changes)) {
    settleStepFree(subject, correction, stated, original);
  }
  delete correction.updatedAt;
  if (fieldsIn(correction).length === 0) {
    corrections.delete(id);
  } else {
    const updatedAt = time && time !== before?.updatedAt ? time : context.now;
    corrections.set(id, {...correction, ...(kind === 'place' && {updatedAt})});
  }
  return changes.removed ? 'removed' : before ? 'corrected' : 'added';
}

const standsAloneCause = (id: string) =>
  `${id} is a facility that stands alone. Change this in its facility row.`;

function checkNew(overlay: Overlay, subject: Subject, stated: Correction) {
  const {row, kind, id} = subject;
  if (kind === 'entrance' && overlay.standsAlone(id)) {
    row.fail('id', standsAloneCause(id));
  }
  const missing = FIELDS[kind].needed.filter(field => !(field in stated));
  if (missing.length > 0) {
    const hint =
      kind === 'facility' && missing.includes('placeId')
        ? ` Write ${NONE} as the placeId of one that stands alone.`
        : '';
    row.fail(
      missing.length === 1 ? missing[0] : 'id',
      `No ${kind} has the id ${id}, and a new one needs: ${missing.join(', ')}.${hint}`,
    );
  }
}

/** A value that is set back to the map's follows the map again. */
function dropWhatTheMapSays(
  correction: Correction,
  original: Correction,
  changed: Field[],
): void {
  for (const field of changed) {
    const together: Field[] =
      field === 'lat' || field === 'lng' ? ['lat', 'lng'] : [field];
    if (together.every(one => isSame(one, correction, original))) {
      together.forEach(one => delete correction[one]);
    }
  }
}

/** Step-free follows from access, and is stored only where the row says otherwise. */
function settleStepFree(
  {row}: Subject,
  correction: Correction,
  {stepFree}: Correction,
  original: Correction,
): void {
  const access = correction.access ?? original.access;
  if (stepFree === false && access === 'yes') {
    row.reject(
      'stepFree',
      'contradicts the access, yes, which is spoken as "step-free". Set access to limited or no.',
    );
  }
  const implied = correction.access ? access === 'yes' : original.stepFree;
  delete correction.stepFree;
  if (stepFree !== undefined && stepFree !== Boolean(implied)) {
    correction.stepFree = stepFree;
  }
}

/** Makes a door serve a further place, or stop serving it. */
export function shareDoor(
  overlay: Overlay,
  doorId: string,
  placeId: string,
  serves: boolean,
): Outcome {
  if (overlay.usersOf(doorId).includes(placeId) === serves) {
    return 'unchanged';
  }
  const users = innerMap(overlay.team.doorUsers, doorId);
  if (!users.delete(placeId)) {
    users.set(placeId, serves);
  }
  return serves ? 'added' : 'removed';
}

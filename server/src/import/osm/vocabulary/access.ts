import type {Access} from '@navmap/core';
import type {Condition, Way} from '@navmap/engine';

import type {Tags} from '../extract';
import {isSet, oneOf} from './values';

/** Reads a `wheelchair` value. */
export function parseAccess(value: string | undefined): Access {
  switch (value) {
    case 'yes':
    case 'designated':
      return 'yes';
    case 'limited':
    case 'no':
      return value;
    default:
      return 'unknown';
  }
}

const isOpenToAll = oneOf(
  'yes public designated permissive official destination crossing own_risk unknown limited customers customer key',
);
const isBarred = oneOf('no use_sidepath military emergency');
const isForCustomers = oneOf('customers customer');
const isBroken = oneOf('closed out_of_order broken non_operational');

/** Reads an `access` or `foot` value. One that is not known is not taken as leave to pass. */
export function parsePermission(value: string | undefined): Way['permission'] {
  if (isBarred(value?.replace(' ', '_'))) {
    return 'closed';
  }
  return value === undefined || isOpenToAll(value) ? 'public' : 'private';
}

export const isClosedAccess = (value: string | undefined) =>
  parsePermission(value) !== 'public';

/** The value that holds for someone on foot. */
export const footAccess = (tags: Tags) =>
  tags.foot ?? tags.access ?? (tags.private === 'yes' ? 'private' : undefined);

/** Not for a member of the public on foot. */
export const isPrivate = (tags: Tags) => isClosedAccess(footAccess(tags));

export const isOutOfUse = (tags: Tags) =>
  tags.disused === 'yes' ||
  tags.abandoned === 'yes' ||
  tags.state === 'disused' ||
  isBroken(tags.operational_status) ||
  /^(closed|off)$/.test(tags.opening_hours ?? '');

/** The way into a car park is passed through, so its terms hold for whoever passes. */
export const isVenue = ({shop, amenity}: Tags) =>
  (shop ?? amenity) !== undefined && amenity !== 'parking_entrance';

export function conditionsOf(tags: Tags): Condition[] {
  const access = footAccess(tags);
  const isForCars = tags.amenity?.startsWith('parking');
  const conditions: Record<Exclude<Condition, 'hours'>, boolean> = {
    key:
      access === 'key' ||
      isSet(tags.centralkey) ||
      isSet(tags['wheelchair:key']) ||
      isSet(tags['door:keypad']),
    fee: !isForCars && (isSet(tags.fee) || isSet(tags['toll:foot'])),
    customers: isForCustomers(access),
  };
  return (['key', 'fee', 'customers'] as const).filter(
    condition => conditions[condition],
  );
}

const OTHER_RAMP_USES = ['ramp:stroller', 'ramp:bicycle', 'ramp:luggage'];

/** What the `ramp` tags promise a wheelchair user. Undefined for no ramp, or a mere rail for prams or bicycles. */
export function rampAccess(tags: Tags): Access | undefined {
  const forWheelchairs = tags['ramp:wheelchair'];
  if (forWheelchairs !== undefined) {
    const access =
      forWheelchairs === 'separate' ? 'yes' : parseAccess(forWheelchairs);
    return access === 'no' ? undefined : access;
  }
  const isForOthers = OTHER_RAMP_USES.some(key => (tags[key] ?? 'no') !== 'no');
  return /^(yes|separate)$/.test(tags.ramp ?? '') && !isForOthers
    ? 'unknown'
    : undefined;
}

import {seasons, type Period, type Season} from '@navmap/engine';

import type {Tags} from '../extract';
import {isVenue, parsePermission} from './access';
import {isSet, oneOf} from './values';

export interface Times {
  periods: Period[];
  /** It is shut at times that the periods do not give exactly. */
  isUncertain: boolean;
  /** It is closed to walkers but for its periods. */
  opensAtTimes: boolean;
}

/** `no @ (18:00-07:00); yes @ Su`. A semicolon within brackets, or one that no other `@` follows, belongs to the hours. */
function clausesOf(conditional: string) {
  return conditional.split(/;(?=[^;@()]*@)/).map(clause => {
    const [value, when = ''] = clause.split('@').map(part => part.trim());
    return {value, when: when.replace(/^\((.*)\)$/, '$1').trim()};
  });
}

const seasonsIn = (value: string): Season[] =>
  seasons.filter(season => value.replace('fall', 'autumn').includes(season));

function periodOf(when: string, shuts: boolean): Period {
  const named = /^[a-z; ,]+$/.test(when) ? seasonsIn(when) : [];
  return {when: named.length > 0 ? named : when, shuts};
}

/** `delivery @ (06:00-11:00)` lets vans into a pedestrian street, and shuts nobody out. */
const isForVehicles = oneOf(
  'delivery agricultural forestry residents psv bus taxi',
);

/** The hours of a shop or a market are not those of the path that it is drawn on. */
const hasOwnHours = (tags: Tags) => !isVenue(tags);

/** `isOpenOtherwise`: whether the plain tags let a walker pass. */
export function timesOf(tags: Tags, isOpenOtherwise: boolean): Times {
  const periods: Period[] = [];
  const conditional =
    tags['foot:conditional'] ??
    (tags.foot === undefined ? tags['access:conditional'] : undefined);
  const clauses = conditional ? clausesOf(conditional) : [];
  const isOpen = ({value}: {value: string}) =>
    parsePermission(value) === 'public';

  const openings = isOpenOtherwise ? [] : clauses.filter(isOpen);
  if (openings.length > 0) {
    periods.push(periodOf(openings.map(({when}) => when).join(', '), false));
  }
  const closings = clauses.filter(
    clause =>
      !isOpen(clause) &&
      !(isForVehicles(clause.value) && !tags['foot:conditional']),
  );
  const lockings = clausesOf(tags['locked:conditional'] ?? '').filter(
    ({value}) => value === 'yes',
  );
  for (const {when} of [...closings, ...lockings]) {
    periods.push(periodOf(when, true));
  }
  if (
    tags.opening_hours &&
    tags.opening_hours !== '24/7' &&
    hasOwnHours(tags)
  ) {
    periods.push({when: tags.opening_hours, shuts: false});
  }
  const openSeasons = seasonsIn(tags.seasonal ?? '');
  const shutSeasons = seasons.filter(name => tags[`seasonal:${name}`] === 'no');
  if (openSeasons.length > 0) {
    periods.push({when: openSeasons, shuts: false});
  }
  if (shutSeasons.length > 0) {
    periods.push({when: shutSeasons, shuts: true});
  }
  return {
    periods,
    opensAtTimes: openings.length > 0,
    isUncertain:
      isSet(tags.seasonal) ||
      periods.some(({when}) => typeof when !== 'string') ||
      clauses.some(({when}) => when === '') ||
      'wheelchair:conditional' in tags ||
      'oneway:foot:conditional' in tags ||
      (tags['locked:conditional'] !== undefined && lockings.length === 0),
  };
}

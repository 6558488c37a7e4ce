import type {CityRecords} from '@navmap/engine';

import {Overlay} from './Overlay';
import {KINDS, type TeamRecords} from './teamRecords';

/** A line for each of the team's records that has nothing to apply to. They are kept, in case it comes back. */
export function dormantRecords(
  map: CityRecords,
  team: TeamRecords | undefined,
): string[] {
  if (!team) {
    return [];
  }
  const overlay = new Overlay(map, team);
  const isThere = (placeId: string) => {
    const place = overlay.current('place', placeId);
    return place !== undefined && !place.removed;
  };
  const records = KINDS.flatMap(kind =>
    [...team.corrections[kind]].flatMap(([id, {removed}]) => {
      const record = overlay.current(kind, id);
      if (removed || (record && (kind === 'place' || kind === 'closure'))) {
        return [];
      }
      if (!record) {
        return `Your correction of ${kind} ${id} is not in use: the map no longer has that ${kind}.`;
      }
      const users =
        kind === 'entrance' ? overlay.usersOf(id) : [record.placeId];
      return users.some(isThere)
        ? []
        : `Your ${kind} ${id} is not in use: its place, ${record.placeId}, has gone.`;
    }),
  );
  const buildings = overlay.buildingIds();
  const floors = [...team.floors.keys()]
    .filter(buildingId => !buildings.has(buildingId))
    .map(
      id =>
        `Your floors of ${id} are not in use: no place has that buildingId.`,
    );
  return [...records, ...floors];
}

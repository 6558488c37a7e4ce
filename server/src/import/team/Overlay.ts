import {
  capitalised,
  type Entrance,
  FACILITY_NOUNS,
  isStop,
  type Place,
} from '@navmap/core';
import {
  addTo,
  atOnce,
  type CityRecords,
  forEachInSteps,
  groupBy,
} from '@navmap/engine';

import {editionsOf} from '../osm/recordRules';
import {
  type Correction,
  type Field,
  FIELDS,
  type Fields,
  type Floor,
  type Kind,
  type TeamRecords,
} from './teamRecords';

const byId = <T extends {id: string}>(records: T[]) =>
  new Map(records.map(record => [record.id, record]));

/** What a new record has where the team says nothing. */
function defaultsFor(kind: Kind, {type = 'toilet'}: Correction): Correction {
  const common = {floor: null, access: 'unknown', note: ''} as const;
  return {
    place: {
      address: '',
      category: 'place',
      buildingId: null,
      access: common.access,
      accessibilityNote: '',
    },
    entrance: {...common, name: 'Entrance', stepFree: false},
    facility: {...common, editions: editionsOf(type)},
    beacon: {floor: null},
    closure: {floor: null, note: ''},
  }[kind];
}

/** What the map says beyond the team's fields, and the corrections that it does not outlive. */
const OUTDATED_BY: Record<string, Field[]> = {
  stepCount: ['access', 'stepFree', 'note'],
  doorKind: ['note'],
  opens: ['note'],
  approximate: ['lat'],
};

const withoutOutdated = (original: Correction, correction: Correction) =>
  Object.fromEntries(
    Object.entries(original).filter(
      ([fact]) => !OUTDATED_BY[fact]?.some(field => field in correction),
    ),
  );

export function* indexRecords(map: CityRecords) {
  const places = new Map<string, Place>();
  const doors = new Map<string, Entrance[]>();
  const ownersDoors = new Map<string, Entrance>();
  yield* forEachInSteps(map.places, place => places.set(place.id, place));
  yield* forEachInSteps(map.entrances, door => {
    const place = places.get(door.placeId);
    if (!door.approximate && !(place && (place.standalone || isStop(place)))) {
      addTo(doors, door.id, door);
      ownersDoors.set(door.id, doors.get(door.id)![0]);
    }
  });
  return {places, doors, ownersDoors};
}

/** The team's records laid over the map's, one record at a time. */
export class Overlay {
  /** Mapped doors alone: a guessed spot, or that of a stop or a stand-alone facility, follows its place. */
  readonly mapDoors: Map<string, Entrance[]>;
  readonly mapPlaces;
  private readonly mapped: Record<Kind, Map<string, Correction>>;
  private addedPlaces?: Map<string, string[]>;

  constructor(
    readonly map: CityRecords,
    readonly team: TeamRecords,
    index = atOnce(indexRecords(map)),
  ) {
    this.mapPlaces = index.places;
    this.mapDoors = index.doors;
    this.mapped = {
      place: this.mapPlaces,
      entrance: index.ownersDoors,
      facility: byId(map.facilities),
      beacon: byId(map.beacons),
      closure: new Map(),
    };
  }

  ids(kind: Kind): string[] {
    const {corrections} = this.team;
    const standingAlone =
      kind === 'place'
        ? [...corrections.facility.keys()].filter(id => this.standsAlone(id))
        : [];
    const mapped = this.mapped[kind];
    const teams = new Set([...corrections[kind].keys(), ...standingAlone]);
    return [...mapped.keys(), ...[...teams].filter(id => !mapped.has(id))];
  }

  /** Whether the id is that of a facility which is its own place. */
  standsAlone(id: string): boolean {
    const isOrdinaryPlace = this.mapPlaces.has(id)
      ? !this.mapPlaces.get(id)!.standalone
      : this.team.corrections.place.get(id)?.lat !== undefined;
    return !isOrdinaryPlace && this.current('facility', id)?.placeId === id;
  }

  /** The record as it would be without the team's correction. */
  original(kind: Kind, id: string): Correction | undefined {
    const mapped = this.mapped[kind].get(id);
    if (mapped || kind !== 'place' || !this.standsAlone(id)) {
      return mapped;
    }
    const {type, lat, lng} = this.current('facility', id)!;
    const name = capitalised(FACILITY_NOUNS[type]);
    return {...defaultsFor(kind, {}), name, lat, lng};
  }

  /** What is known of the record: all of it, or only a correction where the map no longer has it. */
  known(kind: Kind, id: string): Correction | undefined {
    return this.current(kind, id) ?? this.team.corrections[kind].get(id);
  }

  /** The whole record, removed or not. It has only the fields of its kind. */
  current(kind: Kind, id: string): Fields | undefined {
    const original = this.original(kind, id);
    const correction = this.team.corrections[kind].get(id);
    if (!correction) {
      return original as Fields | undefined;
    }
    if (!original && !FIELDS[kind].needed.every(field => field in correction)) {
      return undefined;
    }
    return {
      ...withoutOutdated(original ?? defaultsFor(kind, correction), correction),
      // What the map knew of steps does not outlive a correction of the door's access.
      ...(kind === 'entrance' &&
        correction.access && {stepFree: correction.access === 'yes'}),
      ...correction,
    } as Fields;
  }

  /** The places that a door serves, its owner first. */
  usersOf(doorId: string): string[] {
    const changes = this.team.doorUsers.get(doorId) ?? new Map();
    const owner = this.current('entrance', doorId)?.placeId;
    const mapped = this.mapDoors.get(doorId)?.map(door => door.placeId) ?? [];
    const tenants = mapped.flatMap(placeId => this.addedPlacesIn(placeId));
    return owner === undefined
      ? []
      : [...new Set([owner, ...mapped, ...tenants, ...changes.keys()])].filter(
          placeId => changes.get(placeId) !== false,
        );
  }

  /** The places that the team has added in a building. Rows about places are taken in before any door asks. */
  private addedPlacesIn(buildingId: string): string[] {
    this.addedPlaces ??= groupBy(
      [...this.team.corrections.place.keys()].filter(
        id => !this.mapPlaces.has(id) && !this.standsAlone(id),
      ),
      id => this.current('place', id)?.buildingId ?? '',
    );
    return this.addedPlaces.get(buildingId) ?? [];
  }

  buildingIds(): Set<string | null | undefined> {
    return new Set([
      ...this.map.indoorMaps.map(({buildingId}) => buildingId),
      ...this.ids('place').map(id => this.current('place', id)?.buildingId),
    ]);
  }

  mapFloors(buildingId: string): Floor[] {
    return (
      this.map.indoorMaps.find(map => map.buildingId === buildingId)?.floors ??
      []
    );
  }

  hasTeamFloor(buildingId: string, level: number): boolean {
    return Boolean(this.team.floors.get(buildingId)?.has(level));
  }

  buildingsWithFloors(): string[] {
    const mapped = this.map.indoorMaps.map(({buildingId}) => buildingId);
    return [...new Set([...mapped, ...this.team.floors.keys()])];
  }

  /** From the bottom up, with null for a floor that the team has removed. */
  levels(buildingId: string): [level: number, Floor | null][] {
    const levels = new Map<number, Floor | null>([
      ...this.mapFloors(buildingId).map(one => [one.level, one] as const),
      ...(this.team.floors.get(buildingId) ?? []),
    ]);
    return [...levels].sort(([a], [b]) => a - b);
  }

  floors(buildingId: string): Floor[] {
    return this.levels(buildingId).flatMap(([, floor]) => floor ?? []);
  }
}

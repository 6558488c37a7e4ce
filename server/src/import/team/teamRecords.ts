import type {Access, Edition, Facility, IndoorMap, LatLng} from '@navmap/core';

/** Facilities come first, as one that stands alone makes a place. */
export const KINDS = [
  'facility',
  'place',
  'entrance',
  'beacon',
  'closure',
] as const;
export type Kind = (typeof KINDS)[number];

/** Everything that the team can say about a record of any kind. */
export interface Fields {
  placeId: string;
  type: Facility['type'];
  name: string;
  address: string;
  category: string;
  buildingId: string | null;
  floor: number | null;
  lat: number;
  lng: number;
  access: Access;
  stepFree: boolean;
  editions: Edition[];
  note: string;
  accessibilityNote: string;
  announceText: string;
  /** The last day on which a spot is closed, as `2027-01-31`. */
  until: string;
  removed: boolean;
  updatedAt: string;
}
export type Field = keyof Fields;

/** Only what differs from the map, so that the rest follows a new map. For a new record, all that it has. */
export type Correction = Partial<Fields>;

export type Floor = IndoorMap['floors'][number];

/** The last time that the team set a value, or set it back to the map's. */
export interface Change {
  /** In milliseconds. */
  at: number;
  /** Tells the row of an export that it came from. */
  source?: string;
}

/** What the team has added and corrected. It is stored apart from the map, and laid over it. */
export interface TeamRecords {
  corrections: Record<Kind, Map<string, Correction>>;
  /** By door: the further places that it serves (true), or no longer serves (false). */
  doorUsers: Map<string, Map<string, boolean>>;
  /** By building and level. Null takes out one of the map's floors. */
  floors: Map<string, Map<number, Floor | null>>;
  /** By the keys of `teamFingerprints`. */
  changes: Map<string, Change>;
  /** By place: its approximate door, where the map has none for it. It follows from the rest and the map. */
  guessedDoors: Map<string, LatLng>;
}

const copyOfNested = <K, V>(outer?: Map<string, Map<K, V>>) =>
  new Map([...(outer ?? [])].map(([key, inner]) => [key, new Map(inner)]));

/** A copy to change, or an empty one. Corrections and floors are replaced whole, so they can be shared. */
export const copyOf = (team?: TeamRecords): TeamRecords => ({
  corrections: {
    facility: new Map(team?.corrections.facility),
    place: new Map(team?.corrections.place),
    entrance: new Map(team?.corrections.entrance),
    beacon: new Map(team?.corrections.beacon),
    closure: new Map(team?.corrections.closure),
  },
  doorUsers: copyOfNested(team?.doorUsers),
  floors: copyOfNested(team?.floors),
  changes: new Map(team?.changes),
  guessedDoors: new Map(team?.guessedDoors),
});

export const noTeamRecords = () => copyOf();

/** For each kind: its fields, in the order of its columns, and those that a new record needs. */
// prettier-ignore
export const FIELDS: Record<Kind, {all: Field[]; needed: Field[]}> = {
  place: {
    all: ['name', 'address', 'category', 'buildingId', 'lat', 'lng', 'access', 'accessibilityNote', 'removed', 'updatedAt'],
    needed: ['name', 'lat', 'lng'],
  },
  entrance: {
    all: ['placeId', 'name', 'floor', 'lat', 'lng', 'access', 'stepFree', 'note', 'removed'],
    needed: ['placeId', 'lat', 'lng'],
  },
  facility: {
    all: ['placeId', 'type', 'floor', 'lat', 'lng', 'access', 'editions', 'note', 'removed'],
    needed: ['type', 'placeId', 'lat', 'lng'],
  },
  beacon: {
    all: ['placeId', 'floor', 'lat', 'lng', 'announceText', 'removed'],
    needed: ['placeId', 'lat', 'lng', 'announceText'],
  },
  closure: {
    all: ['floor', 'lat', 'lng', 'until', 'note', 'removed'],
    needed: ['lat', 'lng', 'until'],
  },
};

/** The rest of a stand-alone place follows its facility. */
export const STANDALONE_FIELDS: Field[] = [
  'name',
  'address',
  'buildingId',
  'updatedAt',
];

export function innerMap<K, V>(outer: Map<string, Map<K, V>>, key: string) {
  return outer.get(key) ?? outer.set(key, new Map()).get(key)!;
}

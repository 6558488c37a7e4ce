import type {Bounds} from '@navmap/core';

export type Tags = Readonly<Partial<Record<string, string>>>;

export function hasAny(tags: Tags): boolean {
  for (const _key in tags) {
    return true;
  }
  return false;
}

/** Every node of the file, by its index in these arrays. */
export interface OsmNodes {
  id: Float64Array;
  lat: Float64Array;
  lng: Float64Array;
  /** Only the nodes that have tags. */
  tags: Map<number, Tags>;
}

/** Stands in a way's `nodes` for one that was clipped out of the file. */
export const MISSING_NODE = -1;

export interface OsmWay {
  id: number;
  /** Indices into `OsmNodes`. */
  nodes: number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: {type: 'node' | 'way' | 'relation'; id: number; role: string}[];
  tags: Tags;
}

/** A closed way or a multipolygon. Rings hold node indices, and end on their first node. */
export interface OsmArea {
  /** `w123` or `r123`. */
  id: string;
  outer: number[][];
  inner: number[][];
  tags: Tags;
}

export interface OsmExtract {
  nodes: OsmNodes;
  ways: OsmWay[];
  relations: OsmRelation[];
  /** Every whole, tagged closed way and multipolygon. The tags say whether it is a surface or a loop. */
  areas: OsmArea[];
  /** Where the paths and buildings are, without ways that stray far outside. */
  bounds: Bounds;
  /** The credit that an XML file asks for. */
  copyright?: string;
}

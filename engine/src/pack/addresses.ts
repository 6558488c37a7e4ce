import type {PackedLines} from './lines';

/** Address `i` is `labels[i]`, at longitude `points[2 * i]` and latitude `points[2 * i + 1]`. */
export interface Addresses {
  labels: string[];
  points: Float64Array;
  /** 1 for an address that is a whole building's, and not that of a door or a shop in it. */
  ofBuilding: Uint8Array;
}

/** Named streets and squares in the open air. Line `i` is part of `names[i]`. */
export interface Streets extends PackedLines {
  names: string[];
}

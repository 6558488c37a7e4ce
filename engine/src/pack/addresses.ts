import type {PackedLines} from './lines';

/** Address `i` is `labels[i]`, at longitude `points[2 * i]` and latitude `points[2 * i + 1]`. */
export interface Addresses {
  labels: string[];
  points: Float64Array;
}

/** Named streets and squares in the open air. Line `i` is part of `names[i]`. */
export interface Streets extends PackedLines {
  names: string[];
}

import type {PackedLines} from './lines';

/** The first three are polygons, each in a layer of its name. The rest are lines in `streets`. */
export const BASEMAP_KINDS = [
  'water',
  'parks',
  'buildings',
  'major',
  'minor',
  'path',
  'steps',
  'rail',
] as const;
export type BasemapKind = (typeof BASEMAP_KINDS)[number];

/** The shapes that the preview's map draws. */
export interface Basemap extends PackedLines {
  /** Shape `i` is the lines, or the outer ring and its holes, from `firstLines[i]` up to `firstLines[i + 1]`. */
  firstLines: Uint32Array;
  /** For each shape, an index into `BASEMAP_KINDS`. */
  kinds: Uint8Array;
  /** For each shape, an index into `names`. */
  nameIndices: Uint32Array;
  names: string[];
}

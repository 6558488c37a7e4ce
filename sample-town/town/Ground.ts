import type {MapWay} from './Drawing';
import {between, gap, type Point} from './plane';

const CELL_M = 2;
const KEY_ROW = 10_000;
const PATH_MARGIN_M = 1;

const cellOf = (x: number, y: number) =>
  Math.round(y / CELL_M) * KEY_ROW + Math.round(x / CELL_M);

/** Which land is taken, so that houses stand clear of roads, water and each other. */
export class Ground {
  private readonly taken = new Set<number>();

  take(way: MapWay): void {
    const points = way.nodes.map(node => node.at);
    const isArea = way.nodes[0] === way.nodes.at(-1);
    const marginM = way.tags.building ? 0 : PATH_MARGIN_M;
    for (const cell of cellsAlong(points, marginM)) {
      this.taken.add(cell);
    }
    for (const cell of isArea ? cellsInside(points) : []) {
      this.taken.add(cell);
    }
  }

  isFree(outline: Point[]): boolean {
    const cells = cellsInside([...outline, outline[0]]);
    return !cells.some(cell => this.taken.has(cell));
  }
}

function cellsAlong(line: Point[], marginM: number): number[] {
  return line.slice(1).flatMap((to, i) => {
    const pieces = Math.ceil(gap(line[i], to));
    return Array.from({length: pieces}, (_, piece) => {
      const [x, y] = between(line[i], to, piece / pieces);
      return [-marginM, marginM].flatMap(by => [
        cellOf(x + by, y),
        cellOf(x, y + by),
      ]);
    }).flat();
  });
}

/** Fills a closed ring, a row of cells at a time. */
function cellsInside(ring: Point[]): number[] {
  const cells: number[] = [];
  const ys = ring.map(([, y]) => y);
  const snap = (metres: number) => Math.ceil(metres / CELL_M) * CELL_M;
  for (let y = snap(Math.min(...ys)); y < Math.max(...ys); y += CELL_M) {
    const edges = ring
      .slice(1)
      .flatMap((to, i) => {
        const from = ring[i];
        return from[1] > y === to[1] > y
          ? []
          : between(from, to, (y - from[1]) / (to[1] - from[1]))[0];
      })
      .sort((a, b) => a - b);
    for (let i = 0; i < edges.length; i += 2) {
      for (let x = snap(edges[i]); x < edges[i + 1]; x += CELL_M) {
        cells.push(cellOf(x, y));
      }
    }
  }
  return cells;
}

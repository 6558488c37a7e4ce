import {InputError} from '../../../InputError';
import {
  MISSING_NODE,
  type OsmExtract,
  type OsmNodes,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from '../extract';
import {assembleAreas} from './assembleAreas';
import {cityBounds} from './cityBounds';
import {CUT_SMALLER, MAX_ELEMENTS} from './limits';

/** Gathers a file's elements, in any order and with repeats, into an extract. */
export class Elements {
  copyright?: string;
  /** How many elements each block of a PBF held. */
  readonly blockSizes: number[] = [];
  private count = 0;
  private countAtBlockStart = 0;
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private nodesInOrder = true;
  private readonly taggedNodes: {id: number; tags: Tags}[] = [];
  private readonly ways = new Map<number, OsmWay>();
  private readonly relations = new Map<number, OsmRelation>();

  addNode(id: number, lat: number, lng: number, tags?: Tags): void {
    if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
      throw new InputError(`Node ${id} has no valid latitude and longitude.`);
    }
    this.countOne();
    this.nodesInOrder &&=
      this.ids.length === 0 || id > this.ids[this.ids.length - 1];
    this.ids.push(id);
    this.lats.push(lat);
    this.lngs.push(lng);
    if (tags) {
      this.taggedNodes.push({id, tags});
    }
  }

  /** `nodes` holds node ids here; `toExtract` turns them into indices. */
  addWay(way: OsmWay): void {
    this.add(this.ways, way);
  }

  addRelation(relation: OsmRelation): void {
    this.add(this.relations, relation);
  }

  endBlock(): void {
    this.blockSizes.push(this.count - this.countAtBlockStart);
    this.countAtBlockStart = this.count;
  }

  toExtract(): OsmExtract {
    const nodes = this.sortedNodes();
    const ways = [...this.ways.values()].sort(byId);
    const relations = [...this.relations.values()].sort(byId);
    for (const way of ways) {
      way.nodes = way.nodes.map(id => indexOfNode(nodes.id, id));
    }
    return {
      nodes,
      ways,
      relations,
      areas: assembleAreas(ways, relations, id => this.ways.get(id)),
      bounds: cityBounds(nodes, ways),
      copyright: this.copyright,
    };
  }

  private add<T extends OsmWay | OsmRelation>(all: Map<number, T>, one: T) {
    this.countOne();
    // Overpass repeats an element without its tags when another one refers to it.
    if (!all.has(one.id) || Object.keys(one.tags).length > 0) {
      all.set(one.id, one);
    }
  }

  private countOne(): void {
    if (++this.count > MAX_ELEMENTS) {
      throw new InputError(
        `The file holds more than ${MAX_ELEMENTS / 1e6} million elements. ${CUT_SMALLER}`,
      );
    }
  }

  private sortedNodes(): OsmNodes {
    let {ids, lats, lngs} = this;
    if (!this.nodesInOrder) {
      const order = [...ids.keys()]
        .sort((a, b) => ids[a] - ids[b])
        .filter(
          (at, rank, all) => rank === 0 || ids[at] !== ids[all[rank - 1]],
        );
      [ids, lats, lngs] = [ids, lats, lngs].map(values =>
        order.map(at => values[at]),
      );
    }
    const id = new Float64Array(ids);
    const tags = new Map<number, Tags>();
    for (const node of this.taggedNodes.sort(byId)) {
      tags.set(indexOfNode(id, node.id), node.tags);
    }
    return {id, lat: new Float64Array(lats), lng: new Float64Array(lngs), tags};
  }
}

const byId = (a: {id: number}, b: {id: number}) => a.id - b.id;

function indexOfNode(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedIds[low] === id ? low : MISSING_NODE;
}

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
import {allTags} from './tagMakers';

/** A growing list of numbers, kept off the heap, where each would be copied as the heap is tidied. */
class Numbers {
  length = 0;
  private room = new Float64Array(1024);

  push(value: number) {
    if (this.length === this.room.length) {
      const full = this.room;
      this.room = new Float64Array(2 * full.length);
      this.room.set(full);
    }
    this.room[this.length++] = value;
  }

  get values() {
    return this.room.subarray(0, this.length);
  }
}

/** Gathers a file's elements, in any order and with repeats, into an extract. */
export class Elements {
  copyright?: string;
  /** How many elements each block of a PBF held. */
  readonly blockSizes: number[] = [];
  private count = 0;
  private countAtBlockStart = 0;
  private readonly ids = new Numbers();
  private readonly lats = new Numbers();
  private readonly lngs = new Numbers();
  private readonly taggedIds = new Numbers();
  private readonly nodeTags: Tags[] = [];
  private readonly ways: OsmWay[] = [];
  /** The node ids of every way, one way after another. */
  private readonly wayNodeIds = new Numbers();
  private readonly relations: OsmRelation[] = [];

  constructor(readonly makeTags = allTags) {}

  addNode(id: number, lat: number, lng: number, tags?: Tags): void {
    this.countOne();
    this.addPosition(id, lat, lng);
    if (tags) {
      this.taggedIds.push(id);
      this.nodeTags.push(tags);
    }
  }

  /** For a node that a way carries with it. It is no element of its own, and each way through it repeats it. */
  addPosition(id: number, lat: number, lng: number): void {
    if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
      throw new InputError(`Node ${id} has no valid latitude and longitude.`);
    }
    this.ids.push(id);
    this.lats.push(lat);
    this.lngs.push(lng);
  }

  addWay(id: number, nodeIds: number[], tags: Tags): void {
    this.countOne();
    for (const nodeId of nodeIds) {
      this.wayNodeIds.push(nodeId);
    }
    this.ways.push({id, nodes: new Array(nodeIds.length), tags});
  }

  addRelation(relation: OsmRelation): void {
    this.countOne();
    this.relations.push(relation);
  }

  endBlock(): void {
    this.blockSizes.push(this.count - this.countAtBlockStart);
    this.countAtBlockStart = this.count;
  }

  toExtract(): OsmExtract {
    const nodes = this.sortedNodes();
    this.findWayNodes(nodes.id);
    const ways = sortedOnce(this.ways);
    const relations = sortedOnce(this.relations);
    const wayIds = Float64Array.from(ways.map(({id}) => id));
    return {
      nodes,
      ways,
      relations,
      areas: assembleAreas(ways, relations, id => ways[indexOfId(wayIds, id)]),
      bounds: cityBounds(nodes, ways),
      copyright: this.copyright,
    };
  }

  private findWayNodes(sortedIds: Float64Array): void {
    const ids = this.wayNodeIds.values;
    let next = 0;
    let node = MISSING_NODE;
    this.ways.forEach(({nodes}) => {
      for (let at = 0; at < nodes.length; at++) {
        const id = ids[next++];
        // A way's nodes were often made one after another.
        node = sortedIds[node + 1] === id ? node + 1 : indexOfId(sortedIds, id);
        nodes[at] = node;
      }
    });
  }

  private countOne(): void {
    if (++this.count > MAX_ELEMENTS) {
      throw new InputError(
        `The file holds more than ${MAX_ELEMENTS / 1e6} million elements. ${CUT_SMALLER}`,
      );
    }
  }

  private sortedNodes(): OsmNodes {
    const given = this.ids.values;
    let id = given.slice();
    let lat = this.lats.values.slice();
    let lng = this.lngs.values.slice();
    if (!isRising(given)) {
      id = distinct(id.sort());
      [lat, lng] = [lat, lng].map(() => new Float64Array(id.length));
      const [lats, lngs] = [this.lats.values, this.lngs.values];
      // Backwards, so that of two positions for one node the first stands.
      for (let at = given.length - 1; at >= 0; at--) {
        const node = indexOfId(id, given[at]);
        lat[node] = lats[at];
        lng[node] = lngs[at];
      }
    }
    const taggedIds = this.taggedIds.values;
    const order = [...taggedIds.keys()].sort(
      (a, b) => taggedIds[a] - taggedIds[b],
    );
    const tags = new Map<number, Tags>();
    for (const at of order) {
      tags.set(indexOfId(id, taggedIds[at]), this.nodeTags[at]);
    }
    return {id, lat, lng, tags};
  }
}

function isRising(values: Float64Array): boolean {
  for (let at = 1; at < values.length; at++) {
    if (values[at] <= values[at - 1]) {
      return false;
    }
  }
  return true;
}

function distinct(sorted: Float64Array) {
  let count = 0;
  for (const value of sorted) {
    if (count === 0 || value !== sorted[count - 1]) {
      sorted[count++] = value;
    }
  }
  return sorted.slice(0, count);
}

/** In the order of their ids, each once. */
function sortedOnce<T extends OsmWay | OsmRelation>(elements: T[]): T[] {
  const kept: T[] = [];
  for (const element of elements.sort((a, b) => a.id - b.id)) {
    if (element.id !== kept[kept.length - 1]?.id) {
      kept.push(element);
    } else if (Object.keys(element.tags).length > 0) {
      // Overpass repeats an element without its tags when another one refers to it.
      kept[kept.length - 1] = element;
    }
  }
  return kept;
}

function indexOfId(sortedIds: Float64Array, id: number): number {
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

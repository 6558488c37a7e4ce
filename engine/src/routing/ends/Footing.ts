import type {XY} from '../../geometry/plane';
import {isFlight, type NodeFacts} from '../../pack/facts';
import {anchorAt, type End} from '../search/anchors';
import type {IndexedNetwork} from '../search/IndexedNetwork';
import type {PricedNetwork} from '../search/PricedNetwork';
import {Reach} from '../search/Reach';
import {Tariff, type Demands} from '../search/Tariff';
import {endsAt, otherSideOf, type NearbyLine} from './lines';

/** The network as one request meets it: what can be stood on, and what leads anywhere. */
export class Footing {
  readonly tariff: Tariff;
  readonly reach: Reach;

  constructor(
    readonly network: IndexedNetwork,
    readonly priced: PricedNetwork,
    demands: Demands,
  ) {
    this.tariff = new Tariff(priced.prices, demands);
    this.reach = new Reach(network, priced.regions, this.tariff);
  }

  endsAt(line: NearbyLine, at: XY, isSideKnown: boolean): End[] {
    return endsAt(this.network, this.tariff, line, at, isSideKnown);
  }

  /** Notes on the ends what their link goes through. False where she cannot. */
  passThrough(ends: End[], node: NodeFacts | null): boolean {
    ends.forEach(end => (end.passes = node));
    return node === null || this.tariff.mayPass(node);
  }

  /** On either side, if it is a street. */
  isUsable(line: NearbyLine): boolean {
    return (
      this.tariff.isUsable(line.edge) || this.tariff.isUsable(otherSideOf(line))
    );
  }

  isStranded(line: NearbyLine): boolean {
    return !this.reach.leadsOut(this.endsAt(line, line.closest, false));
  }

  /** Stairs and ramps between floors can be stepped onto only at the end that is on her floor. */
  isEnteredAt(
    {edge, shape, way}: NearbyLine,
    at: XY,
    floor: number | null,
  ): boolean {
    const {graph} = this.network;
    const [first, last] = [edge * 2, edge * 2 + 1].map(
      arc => graph.vertexFloor[graph.arcTail[arc]],
    );
    if (first === last || !(isFlight(way) || way.floors.length > 1)) {
      return true;
    }
    const {alongM} = anchorAt(graph, edge, shape, at);
    const isAtEnd = alongM === 0 || alongM === graph.edgeLengthM[edge];
    const there = alongM === 0 ? first : last;
    return (
      isAtEnd &&
      (there === (floor ?? 0) || (Number.isNaN(there) && way.floors.length < 2))
    );
  }

  private vertexOf({edge}: NearbyLine): number {
    return this.network.graph.arcTail[edge * 2];
  }

  isFragment(line: NearbyLine): boolean {
    return this.priced.regions.isInFragment[this.vertexOf(line)] === 1;
  }

  isInObstructedPiece(line: NearbyLine): boolean {
    return this.priced.regions.isInObstructedPiece[this.vertexOf(line)] === 1;
  }
}

import type {Profile} from '@navmap/core';
import type Flatbush from 'flatbush';

import type {ObstacleMap} from '../../geometry/ObstacleMap';
import type {Network} from '../../pack/network';
import {RULES} from '../rules/profiles';
import {arcBetween, gatesOf, type Anchor} from '../search/anchors';
import {Costs} from '../search/Costs';
import {PathFinder} from '../search/PathFinder';
import {repriced} from '../search/prices';
import {Regions} from '../search/Regions';

/** What both profiles share. */
export interface Ground {
  network: Network;
  shapeBoxes: Flatbush;
  obstacles: ObstacleMap;
  tramTracks: ObstacleMap;
}

function markPieces(
  {arcTail, pieceOf, edgeIsObstructed}: Network,
  {ofArc}: Costs,
  {isMainland}: Regions,
) {
  const isMain = new Uint8Array(pieceOf.length);
  const isObstructed = new Uint8Array(pieceOf.length);
  const pieces = {isMain, isObstructed};
  for (let arc = 0; arc < arcTail.length; arc++) {
    const piece = pieceOf[arcTail[arc]];
    isMain[piece] |= isMainland[arcTail[arc]];
    isObstructed[piece] |=
      ofArc[arc] === Infinity ? 1 : edgeIsObstructed[arc >> 1];
  }
  return pieces;
}

/** The network as one profile meets it. */
export class Terrain {
  readonly costs: Costs;
  readonly finder: PathFinder;
  private readonly regions: Regions;
  private readonly pieces: ReturnType<typeof markPieces>;

  constructor(
    readonly ground: Ground,
    profile: Profile,
  ) {
    const {network} = ground;
    const rules = RULES[profile];
    const costs = new Costs(
      network,
      rules,
      repriced(network, rules, network.prices[profile]),
    );
    this.costs = costs;
    this.regions = new Regions(costs);
    this.finder = new PathFinder(
      costs,
      this.regions,
      network.landmarks[profile],
    );
    this.pieces = markPieces(network, costs, this.regions);
  }

  pieceOf(edge: number): number {
    const {pieceOf, arcTail} = this.ground.network;
    return pieceOf[arcTail[edge * 2]];
  }

  /** The edge is drawn apart from the city's network. */
  isFragment(edge: number): boolean {
    return !this.pieces.isMain[this.pieceOf(edge)];
  }

  /** Its piece of the map holds stairs or a barrier. */
  isObstructed(edge: number): boolean {
    return this.pieces.isObstructed[this.pieceOf(edge)] === 1;
  }

  /** Nothing usable leads from the edge to the city's network. */
  isStranded(edge: number): boolean {
    const {costs, regions} = this;
    const leadsOut = (arc: number) =>
      costs.atTail[arc] < Infinity &&
      !regions.isStranded(costs.graph.arcTail[arc]);
    return (
      !costs.isUsable(edge) || !(leadsOut(edge * 2) || leadsOut(edge * 2 + 1))
    );
  }

  /** A test of whether an anchor can be reached from this one, with no search. */
  reachFrom(from: Anchor): (to: Anchor) => boolean {
    const {costs, regions} = this;
    const starts = gatesOf(costs, from, 'leaving');
    const {arcTail} = costs.graph;
    // Most edges are open, and in the region of the start.
    const isPlainly = (arc: number) =>
      costs.ofArc[arc] < Infinity &&
      starts.some(
        ({vertex}) =>
          regions.regionOf[vertex] === regions.regionOf[arcTail[arc]],
      );
    return to =>
      isPlainly(to.edge * 2) ||
      arcBetween(costs, from, to).cost < Infinity ||
      gatesOf(costs, to, 'arriving').some(end =>
        starts.some(start => regions.connects(start.vertex, end.vertex)),
      );
  }
}

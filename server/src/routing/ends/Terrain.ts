import type {Profile} from '@navmap/core';
import type Flatbush from 'flatbush';

import type {ObstacleMap} from '../network/ObstacleMap';
import {isFlight, type Network} from '../network/types';
import {RULES} from '../rules/profiles';
import {arcBetween, gatesOf, type Anchor} from '../search/anchors';
import {Costs} from '../search/Costs';
import {PathFinder} from '../search/PathFinder';
import {Regions} from '../search/Regions';

/** What both profiles share. */
export interface Ground {
  network: Network;
  shapeBoxes: Flatbush;
  obstacles: ObstacleMap;
  /** For each vertex, the piece of the map that it is drawn as part of, usable or not. */
  pieceOf: Int32Array;
}

/** The network as one profile meets it. */
export class Terrain {
  readonly costs: Costs;
  readonly finder: PathFinder;
  private readonly regions: Regions;
  private readonly mainPieces = new Set<number>();
  private readonly obstructedPieces = new Set<number>();

  constructor(
    readonly ground: Ground,
    profile: Profile,
  ) {
    const {network} = ground;
    const costs = new Costs(network, RULES[profile]);
    this.costs = costs;
    this.regions = new Regions(costs);
    this.finder = new PathFinder(
      costs,
      this.regions,
      network.landmarks[profile],
    );
    network.arcTail.forEach((tail, arc) => {
      const {barrier} = costs.pointAt(tail);
      if (this.regions.isMainland[tail]) {
        this.mainPieces.add(ground.pieceOf[tail]);
      }
      if (
        costs.ofArc[arc] === Infinity ||
        isFlight(costs.wayOf(arc >> 1)) ||
        (barrier !== null && barrier !== 'door')
      ) {
        this.obstructedPieces.add(ground.pieceOf[tail]);
      }
    });
  }

  pieceOf(edge: number): number {
    return this.ground.pieceOf[this.ground.network.arcTail[edge * 2]];
  }

  /** The edge is drawn apart from the city's network. */
  isFragment(edge: number): boolean {
    return !this.mainPieces.has(this.pieceOf(edge));
  }

  /** Its piece of the map holds stairs or a barrier. */
  isObstructed(edge: number): boolean {
    return this.obstructedPieces.has(this.pieceOf(edge));
  }

  /** The ends of the edge that can be passed. */
  private openEnds(edge: number): number[] {
    const {costs} = this;
    return costs.isUsable(edge)
      ? [edge * 2, edge * 2 + 1]
          .filter(arc => costs.atTail[arc] < Infinity)
          .map(arc => costs.graph.arcTail[arc])
      : [];
  }

  /** Nothing usable leads from the edge to the city's network. */
  isStranded(edge: number): boolean {
    return this.openEnds(edge).every(end => this.regions.isStranded(end));
  }

  /** A test of whether an anchor can be reached from this one, with no search. */
  reachFrom(from: Anchor): (to: Anchor) => boolean {
    const {costs, regions} = this;
    const starts = gatesOf(costs, from, 'leaving');
    return to =>
      arcBetween(costs, from, to).cost < Infinity ||
      gatesOf(costs, to, 'arriving').some(end =>
        starts.some(start => regions.connects(start.vertex, end.vertex)),
      );
  }
}

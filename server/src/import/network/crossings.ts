import {
  JUNCTION_M,
  kerbs,
  PLAIN_CROSSING,
  PLAIN_NODE,
  Traffic,
  type Crossing,
  type Passage,
} from '@navmap/engine';

import {
  aidsOf,
  crossingOf,
  forbidsCrossing,
  railsOf,
  type CrossingAids,
} from '../osm/vocabulary';
import {
  amend,
  jointsAlong,
  type Draft,
  type Joint,
  type Segment,
} from './Draft';
import type {Ray} from './linesMet';
import {follows} from './sectors';

/** From a road's middle. */
const FARTHEST_KERB_M = 15;
const SIGNALS_M = 25;

type KerbFacts = Pick<Passage, 'kerb' | 'kerbCm'>;

/** What the map says of crossing at one joint, whichever road or rails run through it. */
interface CrossingPlace {
  aids: CrossingAids;
  /** Where these cross the street, and nothing is said of how a walker does. */
  onlyRails: Crossing['rails'];
  passage: KerbFacts & Pick<Passage, 'tactile' | 'wheelchair' | 'permission'>;
}

const isPath = ({way, isJump}: Segment) => way.kind !== 'road' && !isJump;
const streetsAt = ({segments}: Joint) => segments.filter(({street}) => street);
export const isJunction = (joint: Joint) => streetsAt(joint).length > 2;

const onwardPath = ({segments}: Joint, came: Segment) =>
  segments.length === 2
    ? segments.find(segment => segment !== came)
    : undefined;

function onwardStreet(joint: Joint, came: Segment) {
  const streets = streetsAt(joint);
  return streets.length === 2
    ? streets.find(segment => segment !== came)
    : undefined;
}

/** A crossing's kerbs are known to be low only where one is mapped on each side of it. */
function worstKerb(sides: (KerbFacts | undefined)[]): KerbFacts {
  const known = sides.filter(side => side !== undefined);
  const isWhole = known.length >= 2 && known.length === sides.length;
  const rank = Math.max(
    isWhole ? 0 : 1,
    ...known.map(({kerb}) => kerbs.indexOf(kerb!)),
  );
  const worst = known.filter(({kerb}) => kerb === kerbs[rank]);
  const isMeasured =
    worst.length > 0 && worst.every(({kerbCm}) => kerbCm !== null);
  return {
    kerb: kerbs[rank],
    kerbCm: isMeasured ? Math.max(...worst.map(({kerbCm}) => kerbCm!)) : null,
  };
}

/** Reads the joint, the crossing that is drawn through it, and that crossing's kerbs. Their tags are often spread over all three. */
function readPlace(joint: Joint, described: Set<Joint>): CrossingPlace | null {
  const paths = joint.segments.filter(isPath);
  // One that is only for cycles says nothing of how a walker gets over.
  const drawn = paths.filter(
    ({way, source}) => way.kind === 'crossing' && source.tags.foot !== 'no',
  );
  const approaches = (drawn.length > 1 ? drawn : paths).map(path =>
    [...jointsAlong(joint, path, FARTHEST_KERB_M, onwardPath)].filter(near =>
      near.segments.every(segment => segment.way.kind !== 'road'),
    ),
  );
  const tagged = approaches
    .flat()
    .filter(
      ({tags, segments}) =>
        crossingOf(tags) &&
        !railsOf(tags) &&
        segments.every(({way}) => way.traffic === Traffic.none),
    );
  tagged.forEach(near => described.add(near));
  // On a way that only ends here, they are crossings of that way.
  const leadsOver =
    drawn.length > 0 || paths.length > 1 || crossingOf(joint.tags);
  const sources = [
    ...(leadsOver ? tagged : []),
    ...drawn.map(({source}) => source),
  ];
  const tags = Object.assign(
    drawn.length > 0 || railsOf(joint.tags) ? {highway: 'crossing'} : {},
    ...sources.map(source => ({...source.tags, highway: 'crossing'})),
    joint.tags,
    drawn.length > 0 && {highway: 'crossing'},
  );
  if (!crossingOf(tags) && !forbidsCrossing(tags)) {
    return null;
  }
  const {node} = joint;
  const own = [node, ...drawn.map(({way}) => way)].find(
    ({kerb}) => kerb !== null,
  );
  const kerbNodes = approaches.map(
    near => near.find(each => each.node.kerb !== null)?.node,
  );
  const {kerb, kerbCm} = own ?? worstKerb(kerbNodes);
  return {
    aids: aidsOf(tags),
    onlyRails:
      sources.length === 0 && !crossingOf(joint.tags) && !forbidsCrossing(tags)
        ? railsOf(joint.tags)
        : null,
    passage: {
      kerb,
      kerbCm,
      tactile:
        tags.tactile_paving === 'yes' ||
        (kerbNodes.length > 1 && kerbNodes.every(each => each?.tactile)),
      wheelchair: node.wheelchair,
      permission: forbidsCrossing(tags) ? 'closed' : node.permission,
    },
  };
}

/** A crossing's kerb stands between its road and the paths that meet it there. Whoever follows the road passes it by. */
function moveKerbToPaths(joint: Joint) {
  const {kerb, kerbCm, wheelchair, barrier, permission} = joint.node;
  if (kerb === 'raised' || kerbCm || wheelchair === 'no') {
    for (const path of joint.segments.filter(isPath)) {
      path.way = {
        ...path.way,
        ...(kerb && {kerb, kerbCm}),
        ...(wheelchair === 'no' && {wheelchair}),
      };
    }
  }
  amend(joint, {
    kerb: null,
    kerbCm: null,
    tactile: false,
    ...(barrier === null && {wheelchair: 'unknown', widthM: null}),
    permission: barrier === null ? 'public' : permission,
  });
}

/** A crossing of a service road, of a cycle path, or of a road or rails that are not drawn. */
function markMinorCrossing(joint: Joint) {
  const {segments} = joint;
  const paths = segments.filter(isPath);
  const drawn = paths.find(({way}) => way.kind === 'crossing');
  const tags = {...drawn?.source.tags, ...joint.tags};
  const road = segments.reduce((a, b) =>
    b.way.traffic > a.way.traffic ? b : a,
  ).way;
  const rails = railsOf(tags);
  const followsRoad = road.kind === 'road' && !rails;
  if (forbidsCrossing(tags)) {
    if (!followsRoad || paths.length > 1) {
      amend(joint, {permission: 'closed'});
    }
    return;
  }
  if (followsRoad) {
    moveKerbToPaths(joint);
  }
  if (!followsRoad || paths.length > 0) {
    const traffic = rails ? Traffic.none : road.traffic || Traffic.street;
    const name = road.traffic && !rails ? road.name : '';
    amend(joint, {
      tactile: tags.tactile_paving === 'yes',
      crossing: {...PLAIN_CROSSING, ...aidsOf(tags), traffic, name, rails},
    });
  }
}

/** Rails that lie in a service road cut no corners, so they are told with that road. */
function markRailsInLane(joint: Joint, rays: Ray[], aids?: CrossingAids) {
  const tracks = rays.filter(({line}) => line.crossing!.rails);
  const lane = joint.segments.find(
    arm => arm.way.kind === 'road' && follows(joint, arm, tracks),
  );
  if (
    lane &&
    joint.segments.filter(isPath).length > 1 &&
    streetsAt(joint).length === 0
  ) {
    const {traffic, name} = lane.way;
    const {rails} = tracks[0].line.crossing!;
    amend(joint, {
      crossing: {...PLAIN_CROSSING, ...aids, traffic, name, rails},
    });
  }
}

export class CrossingPlaces {
  private readonly places = new Map<Joint, CrossingPlace>();

  /** Takes what belongs to a crossing out of its node's facts. */
  constructor(draft: Draft, raysAt: (joint: Joint) => Ray[]) {
    const described = new Set<Joint>();
    const others: Joint[] = [];
    for (const joint of draft.joints) {
      const isCrossed =
        joint.segments.some(({street}) => street) || raysAt(joint).length > 0;
      const isMapped = joint.node !== PLAIN_NODE || joint.segments.some(isPath);
      const place = isCrossed && isMapped ? readPlace(joint, described) : null;
      if (raysAt(joint).length > 0) {
        markRailsInLane(joint, raysAt(joint), place?.aids);
      }
      if (place) {
        this.places.set(joint, place);
      } else if (
        !isCrossed &&
        joint.node !== PLAIN_NODE &&
        joint.segments.length > 0
      ) {
        others.push(joint);
      }
    }
    for (const joint of this.places.keys()) {
      moveKerbToPaths(joint);
    }
    others
      .filter(
        ({tags}) => crossingOf(tags) || forbidsCrossing(tags) || railsOf(tags),
      )
      .filter(joint => !described.has(joint))
      .forEach(markMinorCrossing);
    for (const joint of draft.joints.filter(isJunction)) {
      const near = streetsAt(joint).flatMap(arm => [
        ...jointsAlong(joint, arm, SIGNALS_M, onwardStreet),
      ]);
      if (
        [joint, ...near].some(({tags}) => tags.highway === 'traffic_signals')
      ) {
        amend(joint, {signals: true});
      }
    }
  }

  has(joint: Joint): boolean {
    return this.places.has(joint);
  }

  /** Where and how one arm of street is crossed at the joint; with no arm, a line through it. */
  at(joint: Joint, arm?: Segment): CrossingPlace | undefined {
    const own = this.places.get(joint);
    if (!arm || !isJunction(joint)) {
      return own;
    }
    const isOpen = (place?: CrossingPlace) =>
      place && place.passage.permission !== 'closed';
    const found = [...jointsAlong(joint, arm, JUNCTION_M, onwardStreet)]
      .filter(
        near =>
          !isJunction(near) &&
          streetsAt(near).some(({way}) => way.name === arm.way.name),
      )
      .map(near => this.places.get(near))
      .filter(place => !place?.onlyRails);
    return own && !isOpen(own)
      ? own
      : (found.find(isOpen) ?? found.find(Boolean) ?? own);
  }
}

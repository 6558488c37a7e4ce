import {
  isFlight,
  Traffic,
  type Barrier,
  type NodeFacts,
  type Passage,
} from '../../pack/facts';
import {
  across,
  ALONG_RULES,
  isMidBlock,
  isUnaided,
  PASSAGE_RULES,
  THROUGH_RULES,
} from './shared';
import {LAST_RESORT_M, NEVER, type Rule, type Rules} from './types';

export const TIRING_PERCENT = 6;

/** Any barrier that is in neither list stops a wheelchair, unless the map marks it accessible. */
const PASSABLE: Barrier[] = ['bollard', 'checkpoint', 'door', 'gate'];
const AWKWARD: Barrier[] = [
  'block',
  'boom barrier',
  'chicane',
  'crossbar',
  'planter',
  'swing gate',
];
/** Whatever the map marks them as. */
const IMPASSABLE: Barrier[] = ['step', 'stile', 'turnstile', 'revolving door'];

const isVouchedFor = ({wheelchair}: Passage) => wheelchair === 'yes';

function stopsWheels(node: NodeFacts): boolean {
  const {barrier} = node;
  return (
    barrier !== null &&
    !PASSABLE.includes(barrier) &&
    !AWKWARD.includes(barrier) &&
    (IMPASSABLE.includes(barrier) || !isVouchedFor(node))
  );
}

// Kerbs, slopes and widths that have a figure are held against the traveller's own limits, in limits.ts.
// prettier-ignore
const WHEELS: Rule<Passage>[] = [
  ['marked not accessible',             NEVER, p => p.wheelchair === 'no'],
  ['raised kerb of no stated height',   NEVER, p => p.kerb === 'raised' && p.kerbCm === null],
  ['ford or stepping stones',           NEVER, p => p.danger === 'ford' || p.danger === 'stepping_stones'],
  ['kerb that is raised, or not known', 40,    p => p.kerb === 'unknown' || p.kerb === 'raised'],
];

// prettier-ignore
export const WHEELCHAIR: Rules = {
  speedMps: 0.9,
  turnM: 3,
  along: [
    ...ALONG_RULES,
    ['tiring slope',                         2,     w => (w.slopePercent ?? 0) > TIRING_PERCENT],
    ['slope of unknown steepness',           0.5,   w => w.slopes && w.slopePercent === null && !isVouchedFor(w)],
    ['cobbles',                              0.8,   w => w.surface === 'cobbles' && !isVouchedFor(w)],
    ['rough ground',                         1.5,   w => w.surface === 'rough' && !isVouchedFor(w)],
    ['limited access',                       1,     w => w.wheelchair === 'limited'],
    ['big road with no sidewalk',            3,     w => w.traffic === Traffic.big && w.sidewalk === 'no'],
    ['side with no sidewalk',                0.5,   w => w.sidewalk === 'no'],
    ['road with no known sidewalk',          0.15,  w => w.kind === 'road' && w.sidewalk !== 'yes'],
  ],
  onto: [
    ...PASSAGE_RULES,
    ...WHEELS,
    ['stairs or escalator, ramp tag or not', NEVER, isFlight],
    ['moving walkway',                       NEVER, w => w.kind === 'travelator'],
    ['soft ground',                          NEVER, w => w.surface === 'soft' && !isVouchedFor(w)],
    ['change of floor by nothing mapped',    LAST_RESORT_M, w => w.hidesFloorChange && !isVouchedFor(w)],
    // Far less than the minute it takes, so that a lift wins over a long ramp.
    ['lift, in or out',                      5,     w => w.kind === 'lift'],
    ['crossing',                             5,     across(() => true)],
    ['crossing with no signals or markings', 15,    across(c => isUnaided(c.kind))],
    ['the same, of a big road',              80,    across(c => isUnaided(c.kind) && c.traffic === Traffic.big)],
    ['the same, between junctions',          80,    across(isMidBlock)],
    ['rails',                                10,    across(c => c.rails !== null)],
  ],
  through: [
    ...THROUGH_RULES,
    ...WHEELS,
    ['step, stile, chain or unknown barrier', NEVER, stopsWheels],
    ['chicane, block or limited access',     60,    n => AWKWARD.includes(n.barrier!) || n.wheelchair === 'limited'],
    ['rails',                                10,    n => Boolean(n.crossing?.rails)],
  ],
};

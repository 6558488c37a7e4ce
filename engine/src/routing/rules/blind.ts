import {Traffic, type Crossing, type Passage} from '../../pack/facts';
import {
  across,
  ALONG_RULES,
  isMidBlock,
  isUnaided,
  PASSAGE_RULES,
  THROUGH_RULES,
} from './shared';
import type {Rule, Rules} from './types';

const isRoad = (crossing: Crossing) => crossing.traffic >= Traffic.street;
const isSilent = (c: Crossing) => c.kind === 'signals' && !c.vibration;

// prettier-ignore
const CROSSINGS: Rule<Crossing>[] = [
  ['any crossing, with sound included',     5,   () => true],
  ['signals that only vibrate',             15,  c => isRoad(c) && c.kind === 'signals' && c.vibration],
  ['silent signals',                        40,  c => isRoad(c) && isSilent(c)],
  ['markings',                              80,  c => isRoad(c) && (c.kind === 'zebra' || c.kind === 'marked')],
  ['neither',                               550, c => isRoad(c) && isUnaided(c.kind)],
  ['the same, of a big road',               380, c => c.traffic === Traffic.big && isUnaided(c.kind)],
  ['the same, between junctions',           40,  isMidBlock],
  ['tram tracks',                           50,  c => c.rails === 'tram'],
  ['railway',                               300, c => c.rails === 'train'],
];

// prettier-ignore
const WATER: Rule<Passage>[] = [
  ['ford or stepping stones',               3000, p => p.danger === 'ford' || p.danger === 'stepping_stones'],
];

// prettier-ignore
export const BLIND: Rules = {
  speedMps: 1.1,
  turnM: 12,
  along: [
    ...ALONG_RULES,
    ['no tactile paving',                   0.2, w => !w.tactile],
    ['open square, with no edge to follow', 0.2, w => w.kind === 'square'],
    ['road with no sidewalk',               2,   w => w.sidewalk === 'no'],
    ['big road with no sidewalk',           4,   w => w.sidewalk === 'no' && w.traffic === Traffic.big],
    ['road with no known sidewalk',         0.3, w => w.kind === 'road' && w.sidewalk === 'unknown'],
    ['shared with cycles',                  0.2, w => w.traffic === Traffic.cycles],
    ['platform or pier',                    3,   w => w.kind === 'platform' || w.kind === 'pier'],
    ['stairs',                              2,   w => w.kind === 'stairs'],
    ['escalator or moving walkway',         3,   w => w.kind === 'escalator' || w.kind === 'travelator'],
    ['soft or rough ground',                0.5, w => w.surface === 'soft' || w.surface === 'rough'],
  ],
  onto: [
    ...PASSAGE_RULES,
    ...WATER,
    ...CROSSINGS.map(([what, cost, when]): Rules['onto'][number] => [what, cost, across(when)]),
    ['crossing without tactile paving',     15,  w => w.kind === 'across' && !w.tactile],
    ['change of floor by nothing mapped',   1000, w => w.hidesFloorChange],
    ['lift, in or out',                     25,  w => w.kind === 'lift'],
  ],
  through: [
    ...THROUGH_RULES,
    ...WATER,
    ...CROSSINGS.map(([what, cost, when]): Rules['through'][number] => [what, cost, n => n.crossing !== null && when(n.crossing)]),
    ['bollard',                             5,   n => n.barrier === 'bollard'],
    ['any other barrier',                   40,  n => n.barrier !== null && !['bollard', 'gate', 'door'].includes(n.barrier)],
  ],
};

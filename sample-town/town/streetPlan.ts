import type {Tags} from './Drawing';
import type {Point} from './plane';

/** Every point that a street runs through. Streets meet where they share one. */
export const POINTS = {
  westEdge: [-450, 62],
  westGate: [-345, 38],
  ferryCross: [-200, 26],
  marketCross: [-52, 46],
  churchCross: [105, 56],
  tannersCross: [255, 85],
  eastGate: [395, 128],
  eastEdge: [480, 142],
  gardenWest: [-335, 170],
  parkCorner: [-212, 192],
  schoolCross: [-66, 200],
  libraryCross: [92, 196],
  gardenCross: [238, 210],
  orchardTop: [362, 262],
  hillWest: [-190, 300],
  hillCross: [-72, 338],
  hillTop: [84, 345],
  hillEast: [200, 318],
  riverWest: [-320, -72],
  ferryFoot: [-205, -98],
  bridgeCross: [-56, -88],
  millFoot: [115, -78],
  tannersFoot: [278, -55],
  riverEast: [385, 5],
  bridgeNorth: [-59, -128],
  bridgeSouth: [-63, -174],
  weaversWest: [-225, -238],
  weaversCross: [-66, -222],
  dyersCross: [120, -218],
  weaversEast: [295, -196],
  willowWest: [-185, -325],
  willowCross: [-58, -352],
  dyersFoot: [128, -342],
  willowEast: [262, -296],
} satisfies Record<string, Point>;
export type PointName = keyof typeof POINTS;

export interface Street {
  name: string;
  highway: 'secondary' | 'tertiary' | 'residential';
  through: PointName[];
  surface?: string;
}

// prettier-ignore
export const STREETS: Street[] = [
  {name: 'High Street', highway: 'secondary', through: ['westEdge', 'westGate', 'ferryCross', 'marketCross', 'churchCross', 'tannersCross', 'eastGate', 'eastEdge']},
  {name: 'Bridge Street', highway: 'secondary', through: ['marketCross', 'bridgeCross', 'bridgeNorth', 'bridgeSouth', 'weaversCross', 'willowCross']},
  {name: 'Church Street', highway: 'tertiary', through: ['churchCross', 'libraryCross', 'hillTop']},
  {name: 'Garden Street', highway: 'tertiary', through: ['gardenWest', 'parkCorner', 'schoolCross', 'libraryCross', 'gardenCross', 'orchardTop']},
  {name: 'River Street', highway: 'tertiary', through: ['westGate', 'riverWest', 'ferryFoot', 'bridgeCross', 'millFoot', 'tannersFoot', 'riverEast', 'eastGate']},
  {name: 'School Road', highway: 'residential', through: ['marketCross', 'schoolCross', 'hillCross']},
  {name: 'Mill Lane', highway: 'residential', through: ['churchCross', 'millFoot'], surface: 'sett'},
  {name: 'Ferry Lane', highway: 'residential', through: ['ferryCross', 'ferryFoot']},
  {name: 'Park Road', highway: 'residential', through: ['ferryCross', 'parkCorner']},
  {name: 'Meadow Way', highway: 'residential', through: ['westGate', 'gardenWest']},
  {name: 'Tanners Row', highway: 'residential', through: ['tannersFoot', 'tannersCross', 'gardenCross']},
  {name: 'Orchard Road', highway: 'residential', through: ['eastGate', 'orchardTop']},
  {name: 'Hill Crescent', highway: 'residential', through: ['parkCorner', 'hillWest', 'hillCross', 'hillTop', 'hillEast', 'gardenCross']},
  {name: 'Weavers Road', highway: 'tertiary', through: ['weaversWest', 'weaversCross', 'dyersCross', 'weaversEast']},
  {name: 'Dyers Lane', highway: 'residential', through: ['dyersCross', 'dyersFoot']},
  {name: 'Willow Crescent', highway: 'residential', through: ['weaversWest', 'willowWest', 'willowCross', 'dyersFoot', 'willowEast', 'weaversEast']},
];

export const BRIDGE_STARTS_AT: PointName = 'bridgeNorth';

export interface CrossingKind {
  tags: Tags;
  /** Left out where nobody has surveyed the kerbs. */
  kerb?: Tags;
}

const lowered = {kerb: 'lowered'};
const signals = (sound: string): CrossingKind => ({
  tags: {
    crossing: 'traffic_signals',
    'traffic_signals:sound': sound,
    tactile_paving: sound,
  },
  kerb: lowered,
});
const zebra = {
  tags: {crossing: 'uncontrolled', 'crossing:markings': 'zebra'},
  kerb: lowered,
};
const unmarked = {crossing: 'unmarked', 'crossing:markings': 'no'};

export function crossingAt(junction: PointName, street: Street): CrossingKind {
  if (junction === 'marketCross' || junction === 'churchCross') {
    return signals('yes');
  }
  if (junction === 'bridgeCross' || junction === 'tannersCross') {
    return signals('no');
  }
  if (street.highway !== 'residential') {
    return zebra;
  }
  if (street.name === 'Mill Lane') {
    return {tags: unmarked, kerb: {kerb: 'raised', 'kerb:height': '12 cm'}};
  }
  return street.name.endsWith('Crescent')
    ? {tags: unmarked}
    : {tags: unmarked, kerb: {kerb: 'flush'}};
}

/** How she may be moving along the route, from a walking frame to a power chair, and how often people set off so. */
const GAITS = [
  {speedMps: -1.1, share: 0},
  {speedMps: 0, share: 0},
  {speedMps: 0.45, share: 0.1},
  {speedMps: 0.8, share: 0.25},
  {speedMps: 1.1, share: 0.3},
  {speedMps: 1.4, share: 0.25},
  {speedMps: 1.8, share: 0.06},
  {speedMps: 2.4, share: 0.03},
  {speedMps: 3.2, share: 0.01},
];
const [BACK, STANDING, SLOWEST] = [0, 1, 2];

/** The mean time until each change. */
const STOPS_AFTER_S = 200;
const STOPS_AT_KERB_AFTER_S = 5;
const SETS_OFF_AFTER_S = 20;
const CHANGES_PACE_AFTER_S = 100;
const TURNS_BACK_AFTER_S = 5000;
const GOES_BACK_FOR_S = 8;

export const GAIT_SPEEDS_MPS = GAITS.map(({speedMps}) => speedMps);

/** The chance of each gait where nothing is known. */
export const ANY_GAIT = GAITS.map(({share}, gait) =>
  gait === STANDING ? 0.5 : share / 2,
);

const changesWith = (stopsAfterS: number) => [
  {from: BACK, to: STANDING, afterS: GOES_BACK_FOR_S},
  {from: STANDING, to: BACK, afterS: TURNS_BACK_AFTER_S},
  ...GAITS.flatMap(({share}, gait) =>
    gait < SLOWEST
      ? []
      : [
          {from: STANDING, to: gait, afterS: SETS_OFF_AFTER_S / share},
          {from: gait, to: STANDING, afterS: stopsAfterS},
          {from: gait, to: BACK, afterS: TURNS_BACK_AFTER_S},
          ...[gait - 1, gait + 1]
            .filter(to => to >= SLOWEST && to < GAITS.length)
            .map(to => ({from: gait, to, afterS: CHANGES_PACE_AFTER_S})),
        ],
  ),
];
const CHANGES = changesWith(STOPS_AFTER_S);
const CHANGES_AT_KERB = changesWith(STOPS_AT_KERB_AFTER_S);

/** The chance of each gait, from the chances this long before. */
export function changeGaits(
  before: readonly number[],
  elapsedS: number,
  isWaitingPlace: boolean,
): number[] {
  const after = before.slice();
  for (const {from, to, afterS} of isWaitingPlace ? CHANGES_AT_KERB : CHANGES) {
    const part = (after[from] * elapsedS) / (afterS + elapsedS);
    after[from] -= part;
    after[to] += part;
  }
  return after;
}

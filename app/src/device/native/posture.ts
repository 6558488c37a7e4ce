/** Which way is up, as a unit vector: x to the phone's right, y to its top, z out of its screen. */
export interface Up {
  x: number;
  y: number;
  z: number;
}

const sine = (degrees: number) => Math.sin((degrees * Math.PI) / 180);

const MOST_RAISED_DEG = 70;
const MOST_DIPPED_DEG = 25;
const MOST_ROLLED_DEG = 30;
/** A hand sways with each step, and the wording must not flicker with it. */
const SWAY_DEG = 10;

/**
 * Whether the phone lies in a hand, screen up, so that its top points the way
 * she faces. Upright, it cannot be told from one in a pocket.
 */
export function isHeldAhead({x, y, z}: Up, wasHeld: boolean): boolean {
  const slackDeg = wasHeld ? SWAY_DEG : 0;
  return (
    z > 0 &&
    y <= sine(MOST_RAISED_DEG + slackDeg) &&
    -y <= sine(MOST_DIPPED_DEG + slackDeg) &&
    Math.abs(x) <= sine(MOST_ROLLED_DEG + slackDeg)
  );
}

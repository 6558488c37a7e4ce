import {MOST_AVOIDED_SPOTS, type Spot, spotSchema} from '@navmap/core';
import {z} from 'zod';

import {storedAtom} from './storedAtom';

const KEPT_MS = 24 * 60 * 60 * 1000;

const avoidedSpotSchema = z.object({
  spot: spotSchema,
  /** "the lift", "the crossing of Markt" */
  name: z.string(),
  at: z.number(),
});
type AvoidedSpot = z.infer<typeof avoidedSpotSchema>;

/** Where the traveller could not get through, oldest first. Read it through `stillAvoided`. */
export const avoidedSpotsAtom = storedAtom<readonly AvoidedSpot[]>(
  'avoidedSpots',
  z.array(avoidedSpotSchema),
  [],
);

/** Those of the last 24 hours, and no more than a request may hold. */
export const stillAvoided = (spots: readonly AvoidedSpot[], now = Date.now()) =>
  spots.filter(({at}) => now - at < KEPT_MS).slice(-MOST_AVOIDED_SPOTS);

/** For a route request's `avoid`. */
export const spotsToAvoid = (spots: readonly AvoidedSpot[]): Spot[] =>
  stillAvoided(spots).map(({spot}) => spot);

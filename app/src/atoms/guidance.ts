import {tripPlanSchema} from '@navmap/core';
import {z} from 'zod';

import {storedAtom} from './storedAtom';

export const vibratesAtom = storedAtom('vibrates', z.boolean(), true);
export const tellsLayersAtom = storedAtom('tellsLayers', z.boolean(), true);

export const unfinishedTripSchema = z
  .object({plan: tripPlanSchema, at: z.number()})
  .nullable();

/** The trip under way, and when it last was. One that is found here at launch was cut short. */
export const unfinishedTripAtom = storedAtom(
  'unfinishedTrip',
  unfinishedTripSchema,
  null,
);

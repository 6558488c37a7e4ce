import {feedbackRequestSchema, spotSchema} from '@navmap/core';
import {z} from 'zod';

import {storedAtom} from './storedAtom';

/** The request's own rules, and the place by name as well, to show it. */
export const draftSchema = feedbackRequestSchema
  .pick({category: true, text: true})
  .extend({
    id: z.uuid(),
    place: z.object({id: z.string(), name: z.string()}).nullish(),
    spot: spotSchema.extend({name: z.string()}).optional(),
    /** She began it at the place or spot, but chose to send it without. */
    leavesPlaceOut: z.boolean().optional(),
  });
export type Draft = z.infer<typeof draftSchema>;
export type FeedbackSubject = Pick<Draft, 'place' | 'spot'>;

const unfinishedSchema = draftSchema.extend({text: z.string()});

/** What is written and not yet sent, one for each subject. It keeps its id, so the server stores a retry once. */
export const draftsAtom = storedAtom<Draft[]>(
  'feedbackDraft',
  // The first release kept a single one.
  z.array(unfinishedSchema).or(unfinishedSchema.transform(one => [one])),
  [],
);

import {feedbackRequestSchema} from '@navmap/core';
import {v7} from 'uuid';
import {z} from 'zod';

import {storedAtom} from '@/atoms/storedAtom';

/** The request's own rules, and the place by name as well, to show it. */
export const formSchema = feedbackRequestSchema
  .pick({category: true, text: true})
  .extend({
    id: z.uuid(),
    place: z.object({id: z.string(), name: z.string()}).nullable(),
  });
export type Draft = z.infer<typeof formSchema>;

/** What is written and not yet sent. It keeps its id, so the server stores a retry once. */
export const draftAtom = storedAtom(
  'feedbackDraft',
  formSchema.extend({text: z.string()}).nullable(),
  null,
);

export function newDraft(place: Draft['place']): Draft {
  // Hermes has no `crypto`. The id is no secret, and version 7 adds the time to the chance.
  const random = Uint8Array.from({length: 16}, () => Math.random() * 256);
  return {
    id: v7({random}),
    category: place ? 'data_error' : 'suggestion',
    text: '',
    place,
  };
}

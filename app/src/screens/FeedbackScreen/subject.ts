import {v7} from 'uuid';

import type {Draft, FeedbackSubject} from '@/atoms/feedbackDrafts';

export const keyOf = ({place, spot}: FeedbackSubject) =>
  spot ? [spot.lat, spot.lng, spot.floor].join() : place?.id;

export function newDraft({place, spot}: FeedbackSubject): Draft {
  // Hermes has no `crypto`. The id is no secret, and version 7 adds the time to the chance.
  const random = Uint8Array.from({length: 16}, () => Math.random() * 256);
  return {
    id: v7({random}),
    category: place || spot ? 'data_error' : 'suggestion',
    text: spot ? `I could not use ${spot.name}.` : '',
    place,
    spot,
  };
}

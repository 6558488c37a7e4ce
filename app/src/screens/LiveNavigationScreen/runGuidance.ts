import {
  advanceGuidance,
  GUIDANCE_TOPICS,
  type GuidanceEffect,
  type GuidanceInput,
  type GuidanceView,
  guidanceView,
  type Guidance,
} from '@navmap/core';

import type {Api} from '@/api/Api';
import {isOffline} from '@/api/ApiError';
import type {Speaker} from '@/device/types';

const TICK_MS = 1000;

/** Gives the pure guidance function its clock, its voice and its backend. */
export function runGuidance(
  start: Guidance,
  {
    speaker,
    api,
    onView,
  }: {
    speaker: Speaker;
    api: Api;
    onView: (view: GuidanceView) => void;
  },
) {
  let state = start;

  async function perform(effect: GuidanceEffect) {
    if (effect.type === 'requestRoute') {
      const answer = await api.route(effect.request).then(
        found => ('code' in found ? found.code : found),
        error => (isOffline(error) ? 'offline' : 'failed'),
      );
      return send({type: 'routed', id: effect.id, answer});
    }
    const outcome = await speaker.say(effect.utterance);
    if (effect.id !== undefined) {
      send({type: 'spoken', id: effect.id, outcome});
    }
  }

  function send(input: GuidanceInput) {
    if (state.phase.state === 'cancelled') {
      return;
    }
    const change = advanceGuidance(state, {...input, at: Date.now()});
    state = change.state;
    if (state.phase.state === 'arrived') {
      clearInterval(clock);
    }
    change.effects.forEach(perform);
    // A compass reports many times a second, and changes nothing on screen.
    if (input.type !== 'heading' && input.type !== 'end') {
      onView(guidanceView(state));
    }
  }

  const clock = setInterval(() => send({type: 'tick'}), TICK_MS);
  return {
    send,
    end() {
      send({type: 'end'});
      clearInterval(clock);
      Object.values(GUIDANCE_TOPICS).forEach(topic => speaker.cancel(topic));
    },
  };
}

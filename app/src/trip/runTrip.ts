import {
  advanceGuidance,
  type Guidance,
  GUIDANCE_ENDED,
  type GuidanceInput,
  obstaclesAhead,
  planOf,
  type Route,
  startGuidance,
  type TripPlan,
} from '@navmap/core';
import {atom} from 'jotai';

import {unfinishedTripAtom} from '@/atoms/guidance';
import {announceDistanceAtom, speechRateAtom} from '@/atoms/settings';
import type {Unsubscribe} from '@/device/types';

import {loadSights, perform} from './perform';
import type {Services} from './services';
import {watchSensors} from './watchSensors';

const SAVE_EVERY_MS = 10_000;

/** The arrival is not over until it has been heard. */
const needsSensors = ({phase, owed, speaking}: Guidance) =>
  phase.state === 'arrived'
    ? owed !== null || speaking !== null
    : phase.state !== 'cancelled';

/** Gives the pure guidance function its senses, its voice and its backend. No screen is needed to keep it going. */
export function runTrip(plan: TripPlan, services: Services) {
  const {store, device} = services;
  const settings = {
    announceDistanceM: store.get(announceDistanceAtom),
    speechRate: store.get(speechRateAtom),
  };
  let state = startGuidance(plan, settings, Date.now());
  const shownAtom = atom(state);
  const inputs: GuidanceInput[] = [];
  let stopSensors: Unsubscribe | null = null;
  let sightsOf: Route | null = null;
  let saved: Guidance | null = null;

  function save() {
    const {line, terms, phase, now} = state;
    if (phase.state === 'arrived' && saved) {
      saved = null;
      store.set(unfinishedTripAtom, null);
    } else if (
      (phase.state === 'active' || phase.state === 'rerouting') &&
      (saved?.line !== line ||
        saved.terms !== terms ||
        now - saved.now >= SAVE_EVERY_MS)
    ) {
      saved = state;
      store.set(unfinishedTripAtom, {plan: planOf(state), at: now});
    }
  }

  function handle(input: GuidanceInput) {
    const change = advanceGuidance(state, {...input, at: Date.now()});
    state = change.state;
    for (const effect of change.effects) {
      perform(effect, services).then(answer => answer && send(answer));
    }
    if (needsSensors(state)) {
      stopSensors ??= watchSensors(services, send);
    } else {
      stopSensors?.();
      stopSensors = null;
    }
    if (sightsOf !== state.line.route) {
      sightsOf = state.line.route;
      loadSights(sightsOf, services).then(send);
    }
    save();
    // A compass reports many times a second, and changes nothing on screen.
    if (input.type !== 'heading' && state.phase.state !== 'cancelled') {
      store.set(shownAtom, state);
    }
  }

  // A sensor may report at once, so inputs take turns.
  function send(input: GuidanceInput) {
    if (inputs.push(input) > 1) {
      return;
    }
    try {
      for (const next of inputs) {
        handle(next);
      }
    } finally {
      inputs.length = 0;
    }
  }

  send({type: 'tick'});
  return {
    shownAtom,
    send,
    obstacles: () => obstaclesAhead(state),
    /** The app is going away, and the trip may be resumed. */
    suspend: () => send({type: 'end'}),
    /** The traveller has left it. */
    end() {
      const wasUnderWay = state.phase.state !== 'arrived';
      send({type: 'end'});
      store.set(unfinishedTripAtom, null);
      if (wasUnderWay) {
        const text = GUIDANCE_ENDED;
        device.speaker.say({text, priority: 'alert', topic: 'guidance-ended'});
      }
    },
  };
}

export type RunningTrip = ReturnType<typeof runTrip>;

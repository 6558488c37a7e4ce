import {
  GUIDANCE_TOPICS,
  type GuidanceEffect,
  type GuidanceInput,
  keptObstacleName,
  landmarkKey,
  passingName,
  type Route,
} from '@navmap/core';

import {isOffline} from '@/api/ApiError';
import {loadAlong} from '@/api/loadAlong';
import {avoidedSpotsAtom, stillAvoided} from '@/atoms/avoidedSpots';
import {tellsLayersAtom, vibratesAtom} from '@/atoms/guidance';
import {editionAtom} from '@/atoms/settings';

import type {Services} from './services';

/** Only the answer's `here` is used, which does not depend on the radius. */
const NEARBY_RADIUS_M = 1;

const editionOf = ({store}: Services) => store.get(editionAtom) ?? 'blind';

/** Does what guidance asks, and gives what it is to hear back. */
export async function perform(
  effect: GuidanceEffect,
  services: Services,
): Promise<GuidanceInput | void> {
  const {api, device, store} = services;
  switch (effect.type) {
    case 'say': {
      const {utterance, id} = effect;
      const outcome = await device.speaker.say(utterance);
      return id === undefined ? undefined : {type: 'spoken', id, outcome};
    }
    case 'hush':
      return Object.values(GUIDANCE_TOPICS).forEach(topic =>
        device.speaker.cancel(topic),
      );
    case 'vibrate':
      if (store.get(vibratesAtom)) {
        device.vibrate(effect.cue);
      }
      return;
    case 'requestRoute': {
      const answer = await api
        .route(effect.request)
        .catch(
          error => ({code: isOffline(error) ? 'offline' : 'failed'}) as const,
        );
      return {type: 'routed', id: effect.id, answer};
    }
    case 'locate': {
      const {spot} = effect;
      return api.nearby(spot, NEARBY_RADIUS_M, editionOf(services)).then(
        ({here}) => ({type: 'located', spot, here}),
        // The route has answered already.
        () => undefined,
      );
    }
    case 'keepSpot': {
      const {obstacle} = effect;
      const name = keptObstacleName(obstacle);
      const kept = {spot: obstacle.spot, name, at: Date.now()};
      return store.set(avoidedSpotsAtom, all => stillAvoided([...all, kept]));
    }
    case 'forgetSpot':
      return store.set(avoidedSpotsAtom, all =>
        all.filter(({spot}) => spot !== effect.obstacle.spot),
      );
  }
}

/** All of a route's at once, since little can be loaded later with the screen locked. */
export async function loadSights(
  {path}: Route,
  services: Services,
): Promise<GuidanceInput> {
  const landmarks = services.store.get(tellsLayersAtom)
    ? await loadAlong(path, services)
    : [];
  const sights = landmarks.map(landmark => ({
    id: landmarkKey(landmark),
    kind: landmark.type,
    name: passingName(landmark, editionOf(services)),
    lat: landmark.lat,
    lng: landmark.lng,
    floor: landmark.floor ?? null,
  }));
  return {type: 'sights', sights};
}

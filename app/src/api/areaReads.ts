import {
  type Area,
  areaBounds,
  areaHolds,
  areaName,
  facilitiesAnswerSchema,
  type FacilitiesAnswer,
  type LatLng,
  type SurroundingsAnswer,
  surroundingsAnswerSchema,
} from '@navmap/core';

import type {Api} from './Api';
import {readSavedAnswers} from './savedAnswers';
import type {SavedRead} from './useSavedQuery';

/** An area holds everything, whatever layers are on, so that no switch needs the network. */
export type AreaRead<Answer> = (api: Api, area: Area) => SavedRead<Answer>;

const FACILITIES = 'facilities ';
const SURROUNDINGS = 'surroundings ';

const heldBy = <Thing extends LatLng>(area: Area, things: Thing[]) =>
  things.filter(thing => areaHolds(area, thing));

export const facilitiesRead: AreaRead<FacilitiesAnswer> = (api, area) => ({
  key: FACILITIES + areaName(area),
  schema: facilitiesAnswerSchema,
  async fetch() {
    const {facilities} = await api.facilities(areaBounds(area));
    return {facilities: heldBy(area, facilities)};
  },
});

export const surroundingsRead: AreaRead<SurroundingsAnswer> = (api, area) => ({
  key: SURROUNDINGS + areaName(area),
  schema: surroundingsAnswerSchema,
  async fetch() {
    const {places, crossings} = await api.surroundings(areaBounds(area));
    return {places: heldBy(area, places), crossings: heldBy(area, crossings)};
  },
});

export const joinFacilities = (answers: FacilitiesAnswer[]) =>
  answers.flatMap(answer => answer.facilities);

export const joinSurroundings = (
  answers: SurroundingsAnswer[],
): SurroundingsAnswer => ({
  places: answers.flatMap(answer => answer.places),
  crossings: answers.flatMap(answer => answer.crossings),
});

export const readSavedFacilities = () =>
  joinFacilities(readSavedAnswers(FACILITIES, facilitiesAnswerSchema));

export const readSavedSurroundings = () =>
  joinSurroundings(readSavedAnswers(SURROUNDINGS, surroundingsAnswerSchema));

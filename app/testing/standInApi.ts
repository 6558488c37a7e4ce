import {
  type Arrival,
  type Beacon,
  boundsContain,
  type BusStop,
  distanceM,
  type Edition,
  type Favourite,
  type FeedbackRequest,
  type IndoorMap,
  isHouseOrStreet,
  rankEntrances,
  type RoadCrossing,
} from '@navmap/core';

import type {Api} from '@/api/Api';
import {ApiError, unreachable} from '@/api/ApiError';

import {
  aFacility,
  aRouteFor,
  CITY,
  LEVEL_DOOR,
  LIBRARY,
  spot,
  STEPPED_DOOR,
} from './fixtures';

export const SIGN_IN_CODE = '123456';

const defaultData = () => ({
  places: [LIBRARY],
  entrances: [STEPPED_DOOR, LEVEL_DOOR],
  facilities: [
    aFacility('toilet', {id: 'f1', floor: 0, ...spot(40, 0)}),
    aFacility('lift', {id: 'f2', ...spot(0, 80)}),
  ],
  crossings: [] as RoadCrossing[],
  beacons: [] as Beacon[],
  indoorMaps: [] as IndoorMap[],
  stops: [] as BusStop[],
  arrivals: [] as Arrival[],
  favourites: [] as Favourite[],
  feedback: [] as FeedbackRequest[],
});
export type StandInData = ReturnType<typeof defaultData>;

function refuse(status: number, code: string, message: string): never {
  throw new ApiError(status, {code, message});
}

function answersFrom(data: StandInData): Api {
  const facilitiesOf = (edition: Edition) =>
    data.facilities.filter(facility => facility.editions.includes(edition));
  const missing = () =>
    refuse(404, 'not_found', 'This place is not on the map');
  const placeOf = (id: string) =>
    data.places.find(place => place.id === id) ?? missing();
  return {
    city: async () => CITY,
    search: async ({q, category, access, near}) => ({
      places: data.places
        .filter(place => !access?.length || access.includes(place.access))
        .filter(place => place.name.toLowerCase().includes(q.toLowerCase()))
        .filter(
          place =>
            !category ||
            category === 'place' ||
            data.facilities.some(
              ({type, placeId}) => type === category && placeId === place.id,
            ),
        )
        .map(place => ({...place, distanceM: near && distanceM(near, place)})),
    }),
    place: async (id, edition) => ({
      ...placeOf(id),
      entrances: data.entrances.filter(({placeId}) => placeId === id),
      facilities: facilitiesOf(edition).filter(({placeId}) => placeId === id),
      hasIndoorMap: data.indoorMaps.some(
        ({buildingId}) => buildingId === placeOf(id).buildingId,
      ),
    }),
    nearby: async (at, radiusM, edition) => ({
      here: {
        address: '2 Market Street',
        street: 'Market Street',
        streetPoint: spot(0, 8),
      },
      places: data.places
        .filter(place => !place.standalone && distanceM(at, place) <= radiusM)
        .map(place => ({...place, distanceM: distanceM(at, place)})),
      facilities: facilitiesOf(edition).filter(
        facility => distanceM(at, facility) <= radiusM,
      ),
      truncated: false,
    }),
    facilities: async bounds => ({
      facilities: data.facilities.filter(facility =>
        boundsContain(bounds, facility),
      ),
    }),
    surroundings: async bounds => ({
      places: data.places
        .filter(place => !place.standalone && !isHouseOrStreet(place))
        .map(({id, name, category, access, towards, floor, ...place}) => {
          const door = rankEntrances(
            data.entrances.filter(({placeId}) => placeId === id),
            null,
          ).at(0);
          const {lat, lng} = door ?? place;
          return {
            ...{id, name, category, access, towards, lat, lng},
            floor: floor ?? null,
            entranceId: door?.id ?? `near-${id}`,
            approximate: door?.approximate ?? true,
          };
        })
        .filter(place => boundsContain(bounds, place)),
      crossings: data.crossings.filter(one => boundsContain(bounds, one)),
    }),
    indoor: async id =>
      data.indoorMaps.find(({buildingId}) => buildingId === id) ?? missing(),
    beacons: async () => ({beacons: data.beacons}),
    route: async request => aRouteFor(request, data) ?? missing(),
    busStops: async () => ({stops: data.stops}),
    arrivals: async () => ({
      arrivals: data.arrivals,
      timetableEnded: false,
      feed: 'live',
    }),
    sendCode: async () => {},
    verifyCode: async ({code}) =>
      code === SIGN_IN_CODE
        ? {token: 'token'}
        : refuse(401, 'wrong_code', 'That code is wrong or has expired'),
    signOut: async () => {},
    deleteAccount: async () => {
      data.favourites = [];
    },
    favourites: async () => ({favourites: data.favourites}),
    addFavourite: async ({placeId, label}) => {
      if (data.favourites.some(saved => saved.placeId === placeId)) {
        refuse(409, 'duplicate_favourite', 'This place is already a favourite');
      }
      const favourite = {
        id: `saved-${placeId}`,
        userId: 'user',
        placeId,
        label,
        placeName: placeOf(placeId).name,
        createdAt: new Date().toISOString(),
      };
      data.favourites = [...data.favourites, favourite];
      return favourite;
    },
    renameFavourite: async (id, {label}) => {
      data.favourites = data.favourites.map(saved =>
        saved.id === id ? {...saved, label} : saved,
      );
      return data.favourites.find(saved => saved.id === id) ?? missing();
    },
    removeFavourite: async id => {
      data.favourites = data.favourites.filter(saved => saved.id !== id);
    },
    sendFeedback: async feedback => {
      data.feedback.push(feedback);
    },
  };
}

/** The backend as fixed data. A test may change `data`, swap one of `answers`, or set `network`. */
export function createStandInApi(given: Partial<StandInData> = {}) {
  const data = {...defaultData(), ...given};
  const answers = answersFrom(data);
  const network = {delayMs: 0, offline: false, unauthorised: false};
  const calls: {name: keyof Api; args: unknown[]}[] = [];
  const through =
    (name: keyof Api) =>
    async (...args: unknown[]) => {
      calls.push({name, args});
      if (network.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, network.delayMs));
      }
      if (network.offline) {
        throw unreachable();
      }
      if (network.unauthorised) {
        refuse(401, 'unauthorised', 'Sign in first');
      }
      return (answers[name] as any)(...args);
    };
  const api = Object.fromEntries(
    Object.keys(answers).map(name => [name, through(name as keyof Api)]),
  ) as unknown as Api;
  return {api, data, answers, network, calls};
}

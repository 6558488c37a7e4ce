import {errorSchema, type LatLng, routeRefusalSchema} from '@navmap/core';
import axios, {type AxiosRequestConfig} from 'axios';

import {readToken} from '@/atoms/session';

import type {Api} from './Api';
import {ApiError, unreachable} from './ApiError';

const TIMEOUT_MS = 10_000;

const segment = encodeURIComponent;

/** A position carries more than its coordinates, and only those should leave the phone. */
const coordinates = ({lat, lng}: LatLng) => ({lat, lng});

export function createHttpApi(baseURL: string): Api {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  async function call<Answer>(
    request: AxiosRequestConfig,
    token = readToken(),
  ): Promise<Answer> {
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    const {status, data} = await http
      .request({...request, headers})
      .catch(() => {
        throw unreachable();
      });
    const isOurAnswer =
      status === 204 || (status < 300 && typeof data === 'object');
    if (isOurAnswer || routeRefusalSchema.safeParse(data).success) {
      return data;
    }
    // Anything else that is not our error shape came from a proxy or a Wi-Fi sign-in page.
    const refusal = errorSchema.safeParse(data);
    throw refusal.success ? new ApiError(status, refusal.data) : unreachable();
  }

  const get = <Answer>(url: string, params?: object) =>
    call<Answer>({url, params});
  const post = <Answer>(url: string, data: object) =>
    call<Answer>({method: 'POST', url, data});

  return {
    city: () => get('/city'),
    search: ({near, access, ...query}) =>
      get('/places', {
        ...query,
        access: access?.join(',') || undefined,
        ...(near && coordinates(near)),
      }),
    place: (id, edition) => get(`/places/${segment(id)}`, {edition}),
    nearby: (at, radius, edition) =>
      get('/nearby', {...coordinates(at), radius, edition}),
    facilities: bounds => get('/facilities', {bbox: bounds.join(',')}),
    surroundings: bounds => get('/surroundings', {bbox: bounds.join(',')}),
    indoor: buildingId => get(`/indoor/${segment(buildingId)}`),
    beacons: near => get('/beacons', coordinates(near)),
    route: ({origin, ...request}) =>
      post('/routes', {
        ...request,
        origin: {...coordinates(origin), floor: origin.floor},
      }),
    busStops: near => get('/bus/stops', coordinates(near)),
    arrivals: stopId => get(`/bus/stops/${segment(stopId)}/arrivals`),
    sendCode: request => post('/auth/code', request),
    verifyCode: request => post('/auth/verify', request),
    signOut: token =>
      call({method: 'POST', url: '/auth/sign-out', data: {}}, token),
    deleteAccount: () => call({method: 'DELETE', url: '/account'}),
    favourites: () => get('/favourites'),
    addFavourite: favourite => post('/favourites', favourite),
    renameFavourite: (id, data) =>
      call({method: 'PATCH', url: `/favourites/${segment(id)}`, data}),
    removeFavourite: id =>
      call({method: 'DELETE', url: `/favourites/${segment(id)}`}),
    sendFeedback: feedback => post('/feedback', feedback),
  };
}

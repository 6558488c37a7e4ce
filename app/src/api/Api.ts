import type {
  Access,
  ArrivalsAnswer,
  BeaconsAnswer,
  Bounds,
  BusStopsAnswer,
  CityInfo,
  CodeRequest,
  Edition,
  FacilitiesAnswer,
  Favourite,
  FavouriteRename,
  FavouritesAnswer,
  FeedbackRequest,
  IndoorMap,
  LatLng,
  NearbyAnswer,
  NewFavourite,
  PlaceDetail,
  Route,
  RouteRefusal,
  RouteRequest,
  SearchAnswer,
  SurroundingsAnswer,
  TokenAnswer,
  VerifyRequest,
} from '@navmap/core';

/** The backend. A call that fails rejects with an `ApiError`. */
export interface Api {
  city(): Promise<CityInfo>;
  search(query: {
    q: string;
    category?: string;
    /** Only places with one of these states of access. */
    access?: readonly Access[];
    near?: LatLng;
    edition: Edition;
  }): Promise<SearchAnswer>;
  place(id: string, edition: Edition): Promise<PlaceDetail>;
  nearby(at: LatLng, radiusM: number, edition: Edition): Promise<NearbyAnswer>;
  facilities(bounds: Bounds): Promise<FacilitiesAnswer>;
  surroundings(bounds: Bounds): Promise<SurroundingsAnswer>;
  indoor(buildingId: string): Promise<IndoorMap>;
  beacons(near: LatLng): Promise<BeaconsAnswer>;
  /** That there is no route is an answer, not a failure. */
  route(request: RouteRequest): Promise<Route | RouteRefusal>;
  busStops(near: LatLng): Promise<BusStopsAnswer>;
  arrivals(stopId: string): Promise<ArrivalsAnswer>;
  sendCode(request: CodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<TokenAnswer>;
  /** Revokes the token, which the phone no longer uses. */
  signOut(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
  favourites(): Promise<FavouritesAnswer>;
  addFavourite(favourite: NewFavourite): Promise<Favourite>;
  renameFavourite(id: string, rename: FavouriteRename): Promise<Favourite>;
  removeFavourite(id: string): Promise<void>;
  sendFeedback(feedback: FeedbackRequest): Promise<void>;
}

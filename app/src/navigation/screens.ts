import type {BusStop, Place, Route, TripPlan} from '@navmap/core';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {FeedbackSubject} from '@/atoms/feedbackDrafts';

/** With a place alone, the router picks its best door that can be reached. */
export type Goal =
  | {placeId: string; entranceId?: string; anyway?: boolean}
  | {placeId: string; facilityId: string; anyway?: boolean}
  | {nearest: 'toilet'};

export type StartPlace = Pick<Place, 'name' | 'lat' | 'lng' | 'floor'>;

export type ScreenParameters = {
  EditionPicker: undefined;
  Home: undefined;
  /** With `picksStart`, a result goes back to Route preview as its `from`. */
  Search: {picksStart: true} | undefined;
  /** The place opens at that facility, or at its best one of that type. */
  PlaceDetail: {
    placeId: string;
    facilityId?: string;
  };
  IndoorPreview: {placeId: string; buildingId: string};
  /** Without `from`, the route starts where the traveller is. */
  RoutePreview: Goal & {from?: StartPlace | null};
  LiveNavigation: TripPlan;
  /** `startNote` says where the route starts, when that is not where the traveller is. */
  SimulatedNavigation: {route: Route; startNote?: string};
  WhereAmI: undefined;
  Radar: undefined;
  BusStops: undefined;
  BusArrivals: {stop: BusStop};
  Favourites: undefined;
  SignIn: undefined;
  Settings: {section: 'layers' | 'needs'} | undefined;
  Help: undefined;
  HelpTopic: {title: string; paragraphs: string[]};
  Feedback: FeedbackSubject | undefined;
};

export type ScreenProps<Name extends keyof ScreenParameters> =
  NativeStackScreenProps<ScreenParameters, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types its hooks from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParameters {}
  }
}

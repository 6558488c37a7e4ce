import type {BusStop, Route} from '@navmap/core';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type ScreenParameters = {
  EditionPicker: undefined;
  Home: undefined;
  Search: undefined;
  PlaceDetail: {placeId: string; facilityId?: string};
  IndoorPreview: {placeId: string; buildingId: string};
  RoutePreview: {placeId: string; entranceId: string};
  LiveNavigation: {route: Route};
  /** `startNote` says where the route starts, when that is not where the traveller is. */
  SimulatedNavigation: {route: Route; startNote?: string};
  WhereAmI: undefined;
  Radar: undefined;
  BusStops: undefined;
  BusArrivals: {stop: BusStop};
  Favourites: undefined;
  SignIn: undefined;
  Settings: {section: 'layers'} | undefined;
  Help: undefined;
  HelpTopic: {title: string; paragraphs: string[]};
  Feedback: {place: {id: string; name: string}} | undefined;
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

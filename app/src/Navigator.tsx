import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';

import {editionAtom} from '@/atoms/settings';
import ScreenBoundary from '@/components/ScreenBoundary';
import type {ScreenParameters} from '@/navigation/screens';
import BlindHomeScreen from '@/screens/BlindHomeScreen';
import BusArrivalsScreen from '@/screens/BusArrivalsScreen';
import BusStopsScreen from '@/screens/BusStopsScreen';
import EditionPickerScreen from '@/screens/EditionPickerScreen';
import FavouritesScreen from '@/screens/FavouritesScreen';
import FeedbackScreen from '@/screens/FeedbackScreen';
import HelpScreen from '@/screens/HelpScreen';
import HelpTopicScreen from '@/screens/HelpTopicScreen';
import IndoorPreviewScreen from '@/screens/IndoorPreviewScreen';
import LiveNavigationScreen from '@/screens/LiveNavigationScreen';
import PlaceDetailScreen from '@/screens/PlaceDetailScreen';
import RadarScreen from '@/screens/RadarScreen';
import RoutePreviewScreen from '@/screens/RoutePreviewScreen';
import SearchScreen from '@/screens/SearchScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import SignInScreen from '@/screens/SignInScreen';
import SimulatedNavigationScreen from '@/screens/SimulatedNavigationScreen';
import WheelchairHomeScreen from '@/screens/WheelchairHomeScreen';
import WhereAmIScreen from '@/screens/WhereAmIScreen';

const Stack = createNativeStackNavigator<ScreenParameters>();
const container = createNavigationContainerRef<ScreenParameters>();

/** Sign in goes back when it is done. Live guidance is never covered by it. */
export function askToSignIn(): void {
  if (
    container.isReady() &&
    container.getCurrentRoute()?.name !== 'LiveNavigation'
  ) {
    container.navigate('SignIn');
  }
}

export default function Navigator() {
  const edition = useAtomValue(editionAtom);
  return (
    <NavigationContainer ref={container} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) => (
          <ScreenBoundary>{children}</ScreenBoundary>
        )}>
        {edition === null ? (
          <Stack.Screen name="EditionPicker" component={EditionPickerScreen} />
        ) : (
          <>
            <Stack.Screen
              name="Home"
              component={
                edition === 'blind' ? BlindHomeScreen : WheelchairHomeScreen
              }
            />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
            <Stack.Screen
              name="IndoorPreview"
              component={IndoorPreviewScreen}
            />
            <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
            <Stack.Screen
              name="LiveNavigation"
              component={LiveNavigationScreen}
              // From iOS 26 a swipe anywhere goes back, and a pocket can make one.
              options={{gestureEnabled: false, fullScreenGestureEnabled: false}}
            />
            <Stack.Screen
              name="SimulatedNavigation"
              component={SimulatedNavigationScreen}
            />
            {/* The blind edition's own screens close when the edition changes. */}
            <Stack.Group navigationKey={edition}>
              <Stack.Screen name="WhereAmI" component={WhereAmIScreen} />
              <Stack.Screen name="Radar" component={RadarScreen} />
              <Stack.Screen name="Favourites" component={FavouritesScreen} />
            </Stack.Group>
            <Stack.Screen name="BusStops" component={BusStopsScreen} />
            <Stack.Screen name="BusArrivals" component={BusArrivalsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  type ParamListBase,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {
  createContext,
  type RefObject,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {AccessibilityInfo, Platform, type Text, type View} from 'react-native';

type ViewRef = RefObject<View | null>;

function createReadingPlace() {
  let pressed: ViewRef[] = [];
  return {
    frame: {current: null} as ViewRef,
    title: {current: null} as RefObject<Text | null>,
    notePress(control: ViewRef) {
      const others = pressed.filter(each => each.current && each !== control);
      pressed = [control, ...others];
    },
    /** A control in a sheet has gone by then, so it is the one that opened the sheet. */
    lastPressed: () => pressed.find(each => each.current)?.current,
  };
}

/** A page's title and controls make themselves known here. */
export const ReadingPlaceContext = createContext<ReturnType<
  typeof createReadingPlace
> | null>(null);

/**
 * Moves a screen reader to a new screen's title, and on return to the control
 * that she left by. React Navigation does neither.
 */
export function useReadingPlace(name: string, takesFocus: boolean) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const inFront = useIsFocused();
  const [place] = useState(createReadingPlace);

  const moveReader = useEffectEvent(() => {
    const left = place.lastPressed();
    if (!left && !takesFocus) {
      return;
    }
    const target = left ?? place.title.current;
    if (Platform.OS === 'web') {
      (left ?? place.frame.current)?.focus();
    } else if (target) {
      AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
    } else {
      AccessibilityInfo.announceForAccessibility(name);
    }
  });

  useEffect(() => {
    if (!inFront) {
      return;
    }
    if (Platform.OS === 'web') {
      return moveReader();
    }
    // A phone ignores the move while the screen still slides in.
    const stop = navigation.addListener('transitionEnd', ({data}) => {
      if (!data.closing) {
        stop();
        moveReader();
      }
    });
    return stop;
  }, [navigation, inFront]);
  return place;
}

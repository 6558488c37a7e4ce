import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useEffect, useId} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';

import {useEdition} from '@/hooks/useEdition';
import {useBlindSpoken} from '@/hooks/useSpoken';

/** One voice says the text: the app's own in the blind edition, and otherwise the screen reader, if one is on. */
export default function Announced({
  text,
  children,
}: {
  text: string;
  children: ReactNode;
}) {
  const inFront = useIsFocused();
  const byScreenReader = useEdition() !== 'blind' && inFront;
  useBlindSpoken(text, useId());
  useEffect(() => {
    if (byScreenReader) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [byScreenReader, text]);
  // A browser has no such call, and reads an alert instead.
  const isAlert = byScreenReader && Platform.OS === 'web';
  return <View role={isAlert ? 'alert' : undefined}>{children}</View>;
}

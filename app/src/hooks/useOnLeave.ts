import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Runs when another screen comes in front of this one. */
export function useOnLeave(callback: () => void): void {
  const navigation = useNavigation();
  const onLeave = useEffectEvent(callback);
  useEffect(
    () => navigation.addListener('blur', () => onLeave()),
    [navigation],
  );
}

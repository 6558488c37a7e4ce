import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useSpoken} from '@/hooks/useSpoken';

/** Not again on the way back from guidance, whose last words it would follow. */
export function useSpokenOnce(text: string | null, topic: string): void {
  const navigation = useNavigation();
  const [wasLeft, setWasLeft] = useState(false);
  useEffect(
    () => navigation.addListener('blur', () => setWasLeft(true)),
    [navigation],
  );
  useSpoken(wasLeft ? null : text, topic);
}

import {useRoute} from '@react-navigation/native';
import {useState} from 'react';

import {useOnLeave} from '@/hooks/useOnLeave';
import {useSpoken} from '@/hooks/useSpoken';

/** Again for a new start or goal, but not on the way back from guidance, whose last words it would follow. */
export function useSpokenOnce(text: string | null, topic: string): void {
  const {params} = useRoute();
  const [leftWith, setLeftWith] = useState<typeof params>();
  useOnLeave(() => setLeftWith(params));
  useSpoken(leftWith === params ? null : text, topic);
}

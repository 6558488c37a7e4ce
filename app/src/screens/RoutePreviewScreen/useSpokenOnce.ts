import {useState} from 'react';

import {useOnLeave} from '@/hooks/useOnLeave';
import {useSpoken} from '@/hooks/useSpoken';

/** Not again on the way back from guidance, whose last words it would follow. */
export function useSpokenOnce(text: string | null, topic: string): void {
  const [wasLeft, setWasLeft] = useState(false);
  useOnLeave(() => setWasLeft(true));
  useSpoken(wasLeft ? null : text, topic);
}

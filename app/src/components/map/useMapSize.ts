import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from './camera';

/** A small phone's map, so that loading can start before the first layout. */
const UNTIL_MEASURED: Size = {width: 360, height: 480};

export function useMapSize() {
  const [size, setSize] = useState(UNTIL_MEASURED);
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // In the browser, a screen under another measures nothing.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }, []);
  return {size, onLayout};
}

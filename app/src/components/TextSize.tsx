import {useAtom} from 'jotai';

import {RANGES, textScaleAtom} from '@/atoms/settings';
import {useSystemTextScale} from '@/hooks/useTextScale';

import Stepper, {percent} from './Stepper';

/** Put it first on its page, so that nothing above its buttons grows and moves them from under the finger. */
export default function TextSize() {
  const [scale, setScale] = useAtom(textScaleAtom);
  return (
    <Stepper
      name="Text size"
      value={scale}
      range={{...RANGES.textScale, min: useSystemTextScale()}}
      words={percent}
      onChange={setScale}
    />
  );
}

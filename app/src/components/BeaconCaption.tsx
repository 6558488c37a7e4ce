import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';

import {beaconCaptionAtom} from '@/atoms/position';

import Notice from './Notice';

/** A beacon may speak on any screen, and its words stay in sight for a while. */
export default function BeaconCaption() {
  const text = useAtomValue(beaconCaptionAtom);
  return useIsFocused() && text ? (
    <Notice text={`Beacon: ${text}`} className="mx-5 my-2" />
  ) : null;
}

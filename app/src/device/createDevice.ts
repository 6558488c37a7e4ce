import {Linking} from 'react-native';

import {createSpeaker} from './createSpeaker';
import {createBeaconScanner} from './native/createBeaconScanner';
import {createHeadingSource} from './native/createHeadingSource';
import {createPositionSource} from './native/createPositionSource';
import {createPower} from './native/createPower';
import {createVoice} from './native/createVoice';
import {phone} from './native/phone';
import {vibrate} from './native/vibrate';
import type {Device} from './types';

export function createDevice(): Device {
  const position = createPositionSource(phone);
  const power = createPower(phone);
  return {
    position,
    heading: createHeadingSource(phone, position.lastFix),
    beacons: createBeaconScanner(phone, power.watchGuiding),
    speaker: createSpeaker(createVoice(phone.createSay())),
    power,
    vibrate,
    openSystemSettings: () => Linking.openSettings(),
  };
}

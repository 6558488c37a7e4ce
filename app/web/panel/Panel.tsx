import {compassPoint, moved} from '@navmap/core';
import {useAtom, useAtomValue} from 'jotai';

import type {Api} from '@/api/Api';
import {
  bluetoothOnAtom,
  facingAtom,
  hasCompassAtom,
  locationAllowedAtom,
  placeTraveller,
  spotAtom,
} from '@/device/browser/traveller';

import BeaconPicker from './BeaconPicker';
import SensorSwitch from './SensorSwitch';
import Transcript from './Transcript';
import {useRouteWalk} from './useRouteWalk';

const TURN_DEG = 30;
const STEP_M = 10;
const STRAY_M = 40;

export default function Panel({api}: {api: Api}) {
  const spot = useAtomValue(spotAtom);
  const [facing, setFacing] = useAtom(facingAtom);
  const {hasRoute, walking, setWalking} = useRouteWalk();
  const turn = (degrees: number) => setFacing((facing + degrees + 360) % 360);
  const move = (degreesFromAhead: number, metres: number) => {
    setWalking(false);
    if (spot) {
      placeTraveller(moved(spot, facing + degreesFromAhead, metres));
    }
  };
  return (
    <>
      <section>
        <h2>Traveller</h2>
        <p>
          {spot
            ? `${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}, facing ${compassPoint(facing)}`
            : 'Finding the city'}
        </p>
        <div className="controls">
          <button onClick={() => turn(-TURN_DEG)}>Turn left</button>
          <button onClick={() => move(0, STEP_M)}>Forward {STEP_M} m</button>
          <button onClick={() => turn(TURN_DEG)}>Turn right</button>
          <button disabled={!hasRoute} onClick={() => setWalking(!walking)}>
            {walking ? 'Stand still' : 'Walk route'}
          </button>
          <button onClick={() => move(180, STEP_M)}>Reverse {STEP_M} m</button>
          <button disabled={!hasRoute} onClick={() => move(90, STRAY_M)}>
            Stray {STRAY_M} m
          </button>
          <BeaconPicker api={api} />
          <SensorSwitch name="Location" state={locationAllowedAtom} />
          <SensorSwitch name="Compass" state={hasCompassAtom} />
          <SensorSwitch name="Bluetooth" state={bluetoothOnAtom} />
        </div>
      </section>
      <Transcript />
    </>
  );
}

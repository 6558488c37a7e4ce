import {mdiCancel, mdiSwapHorizontal} from '@mdi/js';
import type {GuidanceView, Obstacle} from '@navmap/core';
import {useState} from 'react';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';
import type {RunningTrip} from '@/trip/runTrip';

import ObstacleSheet from './ObstacleSheet';

/** Straight after the instruction, so that a screen reader reaches them in a swipe or two. */
export default function HelpOnTheWay({
  view: {state, closed, hasSide},
  trip: {send, obstacles},
}: {
  view: GuidanceView;
  trip: RunningTrip;
}) {
  // As they were at the press, so that no choice changes under the finger.
  const [choices, setChoices] = useState<Obstacle[] | null>(null);

  return (
    <>
      <ButtonRow>
        {state !== 'arrived' && (
          <Button
            title="Where am I"
            look="plain"
            className="grow"
            onPress={() => send({type: 'whereAmI'})}
          />
        )}
        {!closed && (
          <Button
            title="Can't get through"
            icon={mdiCancel}
            look="plain"
            className="grow"
            disabled={state === 'rerouting'}
            onPress={() => setChoices(obstacles())}
          />
        )}
      </ButtonRow>
      {hasSide && (
        <Button
          title="I'm on the other side"
          label="I'm on the other side of the street"
          icon={mdiSwapHorizontal}
          look="plain"
          onPress={() => send({type: 'otherSide'})}
        />
      )}
      {choices && (
        <ObstacleSheet
          obstacles={choices}
          onClose={() => setChoices(null)}
          onChoose={obstacle => {
            setChoices(null);
            send({type: 'blocked', obstacle});
          }}
        />
      )}
    </>
  );
}

import {mdiReplay} from '@mdi/js';
import type {GuidanceInput, GuidanceView} from '@navmap/core';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';

/** At the foot of the screen, where a finger finds them whatever the length of the instruction. */
export default function GuidanceControls({
  view: {state, byHand},
  send,
  onLeave,
}: {
  view: GuidanceView;
  send: (input: GuidanceInput) => void;
  onLeave: () => void;
}) {
  const arrived = state === 'arrived';
  return (
    <>
      {byHand?.canStep && (
        <ButtonRow>
          <Button
            title="Previous"
            look="secondary"
            className="grow"
            disabled={!byHand.hasPrevious}
            onPress={() => send({type: 'previous'})}
          />
          <Button
            title="Next"
            look="secondary"
            className="grow"
            disabled={!byHand.hasNext}
            onPress={() => send({type: 'next'})}
          />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          title="Repeat"
          icon={mdiReplay}
          look={arrived ? 'secondary' : 'primary'}
          className="grow-[3]"
          onPress={() => send({type: 'repeat'})}
        />
        <Button
          title={arrived ? 'Done' : 'End'}
          look={arrived ? 'primary' : 'danger'}
          className="grow"
          onPress={onLeave}
        />
      </ButtonRow>
    </>
  );
}

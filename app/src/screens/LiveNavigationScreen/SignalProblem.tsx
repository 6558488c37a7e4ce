import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import type {GuidanceView} from '@navmap/core';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';
import Notice from '@/components/Notice';
import {useDevice} from '@/device/useDevice';

/** Why guidance cannot follow the traveller, and the controls to step through by hand. */
export default function SignalProblem({
  problem,
  onStep,
}: {
  problem: NonNullable<GuidanceView['byHand']>;
  onStep: (type: 'previous' | 'next') => void;
}) {
  const {openSystemSettings} = useDevice();
  return (
    <>
      <ButtonRow>
        <Button
          title="Previous"
          icon={mdiChevronLeft}
          look="secondary"
          className="grow"
          disabled={!problem.hasPrevious}
          onPress={() => onStep('previous')}
        />
        <Button
          title="Next"
          icon={mdiChevronRight}
          look="secondary"
          className="grow"
          disabled={!problem.hasNext}
          onPress={() => onStep('next')}
        />
      </ButtonRow>
      <Notice kind="caution" text={problem.note} />
      {problem.denied && (
        <Button
          title="Settings"
          label="Settings of the phone"
          look="plain"
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}

import {mdiAlertOutline, mdiFlagCheckered} from '@mdi/js';
import {ARRIVED, type GuidanceView, writtenDistance} from '@navmap/core';

import InstructionCard from '@/components/guidance/InstructionCard';
import SpokenText from '@/components/guidance/SpokenText';
import {stepIcon} from '@/components/guidance/stepIcon';

export default function CurrentInstruction({view}: {view: GuidanceView}) {
  const {arrival, trouble, step, toStepM, route} = view;
  if (arrival) {
    const isSure = !route.entrance.approximate && !route.destination.doorAccess;
    return (
      <>
        <InstructionCard
          look={isSure ? 'done' : 'wait'}
          icon={isSure ? mdiFlagCheckered : mdiAlertOutline}
          lead={ARRIVED}
        />
        <SpokenText text={`${arrival.join('. ')}.`} />
      </>
    );
  }
  if (trouble) {
    return (
      <InstructionCard
        look="wait"
        icon={mdiAlertOutline}
        lead={trouble.title}
        text={trouble.detail}
      />
    );
  }
  return (
    <InstructionCard
      icon={stepIcon(step)}
      lead={toStepM === null ? 'Now' : `In ${writtenDistance(toStepM)}`}
      text={step.instruction}
    />
  );
}

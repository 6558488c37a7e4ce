import {mdiAlertOutline, mdiFlagCheckered} from '@mdi/js';
import {type GuidanceView, writtenDistance} from '@navmap/core';

import InstructionCard from '@/components/guidance/InstructionCard';
import {stepIcon} from '@/components/guidance/stepIcon';

export default function CurrentInstruction({view}: {view: GuidanceView}) {
  const {instead, step, toStepM} = view;
  if (instead) {
    const arrived = view.state === 'arrived';
    return (
      <InstructionCard
        look={arrived ? 'done' : 'wait'}
        icon={arrived ? mdiFlagCheckered : mdiAlertOutline}
        lead={instead.title}
        text={instead.detail}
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

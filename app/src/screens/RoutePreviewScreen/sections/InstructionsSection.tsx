import {type Route, writtenDistance} from '@navmap/core';

import {stepIcon} from '@/components/guidance/stepIcon';
import Row from '@/components/Row';
import RowIcon from '@/components/RowIcon';
import Section from '@/components/Section';

export default function InstructionsSection({route}: {route: Route}) {
  return (
    <Section title="Instructions">
      {route.steps.map((step, index) => (
        <Row
          key={index}
          title={step.instruction}
          leading={<RowIcon path={stepIcon(step)} />}
          detail={
            step.distanceM >= 1
              ? `Continue for ${writtenDistance(step.distanceM)}`
              : undefined
          }
        />
      ))}
    </Section>
  );
}

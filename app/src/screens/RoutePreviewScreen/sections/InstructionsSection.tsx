import {
  hazardWords,
  itineraryOf,
  type Route,
  writtenDistance,
} from '@navmap/core';
import {View} from 'react-native';

import {stepIcon} from '@/components/guidance/stepIcon';
import Icon from '@/components/Icon';
import Row from '@/components/Row';
import RowIcon from '@/components/RowIcon';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {HAZARD_ICONS} from '@/constant/hazardIcons';

export default function InstructionsSection({route}: {route: Route}) {
  return (
    <Section title="Instructions">
      {itineraryOf(route).map(({step, hazards}, index) => (
        <Row
          key={index}
          title={step.instruction}
          leading={<RowIcon path={stepIcon(step)} />}
          detail={
            step.distanceM >= 1
              ? `Continue for ${writtenDistance(step.distanceM)}`
              : undefined
          }>
          {hazards.map((hazard, at) => (
            <View
              key={at}
              className="max-w-full flex-row items-center gap-2 self-start rounded bg-caution-tint px-2 py-0.5">
              <Icon path={HAZARD_ICONS[hazard.kind]} tone="caution" size={16} />
              <Words variant="tag" tone="caution" className="shrink">
                {hazardWords(hazard)}
              </Words>
            </View>
          ))}
        </Row>
      ))}
    </Section>
  );
}

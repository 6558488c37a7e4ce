import type {RouteStep} from '@navmap/core';
import {View} from 'react-native';

import Heading from '../Heading';
import Icon from '../Icon';
import Row from '../Row';
import {stepIcon} from './stepIcon';

const MOST_SHOWN = 4;

/** What the map shows in the other edition: how the route goes on. */
export default function UpcomingSteps({steps}: {steps: readonly RouteStep[]}) {
  if (steps.length === 0) {
    return null;
  }
  return (
    <View className="pt-2">
      <Heading>After that</Heading>
      {steps.slice(0, MOST_SHOWN).map(step => (
        <Row
          key={`${step.pathIndex} ${step.instruction}`}
          title={step.instruction}
          leading={<Icon path={stepIcon(step)} size={28} />}
        />
      ))}
    </View>
  );
}

import {LESSER_ROUTE_TITLES, routeChoiceWords} from '@navmap/core';

import Choice from '@/components/Choice';
import Group from '@/components/Group';
import Words from '@/components/Words';

import type {Plan} from '../useRoutePlan';

export default function RouteChoice({
  usual,
  lesser,
  takesLesser,
  onChange,
}: Required<Pick<Plan, 'usual' | 'lesser'>> & {
  takesLesser: boolean;
  onChange: (takesLesser: boolean) => void;
}) {
  return (
    <Group role="radiogroup" label="Routes" className="gap-2 px-5 pt-3">
      {[usual, lesser].map(trip => {
        const isLesser = trip === lesser;
        const title = isLesser
          ? LESSER_ROUTE_TITLES[lesser.hazard]
          : 'Usual route';
        const figures = routeChoiceWords(trip.route, lesser.hazard);
        return (
          <Choice
            key={title}
            title={title}
            label={`${title}, ${figures}`}
            checked={isLesser === takesLesser}
            onPress={() => onChange(isLesser)}>
            <Words variant="small" tone="muted">
              {figures}
            </Words>
          </Choice>
        );
      })}
    </Group>
  );
}

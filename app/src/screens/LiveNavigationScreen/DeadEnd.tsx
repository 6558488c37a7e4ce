import {
  deadEndChoices,
  type LatLng,
  type RouteFailure,
  type RouteGoal,
} from '@navmap/core';
import {useQuery} from '@tanstack/react-query';

import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import {useEdition} from '@/hooks/useEdition';

const NEAR_START_M = 300;

/** With no way round: the doors that can be reached, and the way back. A route ends at a place, so that is the one nearest to the start. */
export default function DeadEnd({
  failure,
  began,
  onChoose,
}: {
  failure: RouteFailure;
  began: LatLng;
  onChoose: (goal: RouteGoal) => void;
}) {
  const api = useApi();
  const edition = useEdition();
  const {data: nearStart} = useQuery({
    queryKey: ['nearStart', began, edition],
    queryFn: () => api.nearby(began, NEAR_START_M, edition),
    select: ({places}) => places.find(({floor}) => !floor) ?? places[0],
  });
  return deadEndChoices(failure, nearStart).map(({label, goal}) => (
    <Button
      key={JSON.stringify(goal)}
      title={label}
      look="secondary"
      onPress={() => onChoose(goal)}
    />
  ));
}

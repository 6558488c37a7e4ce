import type {Hazard, Notice, Route, RouteRequest, RouteStep} from '../contract';

function groupOf({kind, severity}: Notice) {
  if (kind === 'guessed_door') {
    return 'guess';
  }
  if (kind === 'start_door' || kind === 'remainder') {
    return 'ends';
  }
  return ({good: 'good', info: 'details', warning: 'warnings'} as const)[
    severity
  ];
}

/** The route's notices by how they are told. `ends` are about its start and what is left at its end. */
export function noticesOf({notices, noticeFacts}: Route) {
  const group = (name: ReturnType<typeof groupOf>) =>
    noticeFacts.flatMap((notice, index) =>
      groupOf(notice) === name ? [notices[index]] : [],
    );
  return {
    guess: group('guess'),
    ends: group('ends'),
    warnings: group('warnings'),
    details: group('details'),
  };
}

/** Each step with the hazards that begin on the way to the next one. */
export function itineraryOf({
  steps,
  hazards,
}: Route): {step: RouteStep; hazards: Hazard[]}[] {
  const stepBefore = ({fromIndex}: Hazard) =>
    steps
      .filter(step => step.kind !== 'arrive' && step.pathIndex <= fromIndex)
      .at(-1);
  return steps.map(step => ({
    step,
    hazards: hazards.filter(
      hazard => !hazard.inStep && stepBefore(hazard) === step,
    ),
  }));
}

/** The same request for the very door or facility that the router chose, so that asking again keeps to it. */
export function pinnedRequest(
  request: RouteRequest,
  route: Route,
): RouteRequest {
  const {facility} = route.destination;
  return {
    ...request,
    nearest: undefined,
    placeId: route.placeId,
    entranceId: facility ? undefined : route.entranceId,
    facilityId: facility?.id,
  };
}

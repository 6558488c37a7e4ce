import {
  areaBounds,
  areaHolds,
  type Bounds,
  type Coverage,
  facilitiesAnswerSchema,
  type FacilitiesAnswer,
  type NamedFacility,
  planAreas,
} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Saved} from '@/api/savedAnswers';
import {useApi} from '@/api/useApi';
import {savedQuery, savedResult} from '@/api/useSavedQuery';

import {useAppInFront} from './useAppInFront';
import {useCity} from './useCity';

function combine(queries: UseQueryResult<Saved<FacilitiesAnswer>>[]) {
  const results = queries.map(savedResult);
  const missing = queries.filter((_, index) => !results[index].data);
  // A retry clears the error but not the count, so the view does not flicker back to loading.
  const gap = missing.some(query => query.errorUpdateCount > 0)
    ? 'offline'
    : 'loading';
  return {
    answers: results.flatMap(({data}) => data ?? []),
    coverage: (missing.length > 0 ? gap : 'complete') satisfies Coverage,
    showingSaved: results.some(result => result.showingSaved),
  } as const;
}

/**
 * Every facility of the areas that `bounds` touches, whatever layers are on and for both editions,
 * so that no switch needs the network. Null bounds mean that there is no position.
 */
export function useFacilities(bounds: Bounds | null): {
  facilities: NamedFacility[];
  coverage: Coverage;
  showingSaved: boolean;
} {
  const api = useApi();
  const city = useCity();
  // Coming back to the front refreshes what has gone stale.
  const screenInFront = useIsFocused();
  const enabled = useAppInFront() && screenInFront;
  const plan = bounds && city.data && planAreas(bounds, city.data.bounds);
  const {answers, coverage, showingSaved} = useQueries({
    combine,
    queries: (Array.isArray(plan) ? plan : []).map(area =>
      savedQuery({
        key: `facilities ${area.column} ${area.row}`,
        schema: facilitiesAnswerSchema,
        enabled,
        async fetch() {
          const {facilities} = await api.facilities(areaBounds(area));
          return {facilities: facilities.filter(one => areaHolds(area, one))};
        },
      }),
    ),
  });
  const facilities = useMemo(
    () => answers.flatMap(answer => answer.facilities),
    [answers],
  );
  const cityGap = city.error ? 'offline' : 'loading';
  const unplanned = bounds ? (plan ?? cityGap) : 'no_position';
  return {
    facilities,
    coverage: typeof unplanned === 'string' ? unplanned : coverage,
    showingSaved,
  };
}

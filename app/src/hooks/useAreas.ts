import {type Bounds, type Coverage, planAreas} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';

import type {AreaRead} from '@/api/areaReads';
import type {Saved} from '@/api/savedAnswers';
import {useApi} from '@/api/useApi';
import {savedQuery, savedResult} from '@/api/useSavedQuery';

import {useAppInFront} from './useAppInFront';
import {useCity} from './useCity';

interface Areas<Answer> {
  answers: Answer[];
  coverage: Coverage;
  showingSaved: boolean;
}

function combine<Answer>(
  queries: UseQueryResult<Saved<Answer>>[],
): Areas<Answer> {
  const results = queries.map(savedResult);
  const missing = queries.filter((_, index) => !results[index].data);
  // A retry clears the error but not the count, so the view does not flicker back to loading.
  const gap = missing.some(query => query.errorUpdateCount > 0)
    ? 'offline'
    : 'loading';
  return {
    answers: results.flatMap(({data}) => (data ? [data] : [])),
    coverage: missing.length > 0 ? gap : 'complete',
    showingSaved: results.some(result => result.showingSaved),
  };
}

/** An answer for each area that `bounds` touches, and none for any other. Null bounds mean that there is no position. */
export function useAreas<Answer>(
  read: AreaRead<Answer>,
  bounds: Bounds | null,
): Areas<Answer> {
  const api = useApi();
  const city = useCity();
  // Coming back to the front refreshes what has gone stale.
  const screenInFront = useIsFocused();
  const enabled = useAppInFront() && screenInFront;
  const plan = bounds && city.data && planAreas(bounds, city.data.bounds);
  const loaded = useQueries({
    combine: combine<Answer>,
    queries: (Array.isArray(plan) ? plan : []).map(area =>
      savedQuery({...read(api, area), enabled}),
    ),
  });
  const cityGap = city.error ? 'offline' : 'loading';
  const unplanned = bounds ? (plan ?? cityGap) : 'no_position';
  return typeof unplanned === 'string'
    ? {...loaded, coverage: unplanned}
    : loaded;
}

import {cityInfoSchema} from '@navmap/core';

import {useApi} from '@/api/useApi';
import {useSavedQuery} from '@/api/useSavedQuery';

export function useCity() {
  const api = useApi();
  return useSavedQuery({key: 'city', schema: cityInfoSchema, fetch: api.city});
}

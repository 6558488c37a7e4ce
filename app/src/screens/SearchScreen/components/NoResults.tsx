import {mdiMagnify} from '@mdi/js';
import {NO_MATCHING_PLACES} from '@navmap/core';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';

import {filterNames, type Filters} from '../categories';

export default function NoResults({
  filters,
  onClear,
}: {
  filters: Filters;
  onClear: () => void;
}) {
  const names = filterNames(filters);
  return (
    <EmptyState
      icon={mdiMagnify}
      title={NO_MATCHING_PLACES}
      text={
        names
          ? `The filter is set to ${names}.`
          : 'Try fewer words, or a kind of place such as pharmacy.'
      }>
      {names !== '' && (
        <Button title="Clear filter" look="secondary" onPress={onClear} />
      )}
    </EmptyState>
  );
}

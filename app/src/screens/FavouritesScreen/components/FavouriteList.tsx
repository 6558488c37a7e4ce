import {mdiStarOutline} from '@mdi/js';
import type {Favourite} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {View} from 'react-native';

import {unlessStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import SpokenNotice from '@/components/SpokenNotice';
import {useOnLeave} from '@/hooks/useOnLeave';

import FavouriteRow from './FavouriteRow';
import RenameSheet from './RenameSheet';

export default function FavouriteList({
  favourites,
  reload,
}: {
  favourites: Favourite[];
  reload: () => Promise<void>;
}) {
  const api = useApi();
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState<Favourite | null>(null);
  const [outcome, setOutcome] = useState<{
    kind: 'done' | 'error';
    text: string;
  } | null>(null);
  useOnLeave(() => setOutcome(null));
  const remove = useMutation({
    mutationFn: ({id}: Favourite) =>
      api.removeFavourite(id).catch(unlessStatus(404)),
    onMutate: () => setOutcome(null),
    async onSuccess(_, {label}) {
      await reload();
      setOutcome({kind: 'done', text: `Deleted ${label}`});
    },
    onError: ({message}) => setOutcome({kind: 'error', text: message}),
  });

  return (
    <>
      {outcome && <SpokenNotice {...outcome} className="mx-5 mb-2" />}
      <View className="px-5">
        {favourites.map(favourite => (
          <FavouriteRow
            key={favourite.id}
            favourite={favourite}
            onRename={() => setRenaming(favourite)}
            onDelete={() => remove.mutate(favourite)}
          />
        ))}
      </View>
      {favourites.length === 0 && (
        <EmptyState
          icon={mdiStarOutline}
          title="No favourites yet"
          text="Open a place and press its star, beside Go.">
          <Button
            title="Search"
            look="secondary"
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      )}
      {renaming && (
        <RenameSheet
          favourite={renaming}
          onClose={() => setRenaming(null)}
          onRenamed={async ({label}) => {
            await reload();
            setRenaming(null);
            setOutcome({kind: 'done', text: `Renamed to ${label}`});
          }}
        />
      )}
    </>
  );
}

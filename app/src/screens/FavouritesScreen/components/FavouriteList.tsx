import {mdiStarOutline} from '@mdi/js';
import type {Favourite} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';

import type {FavouriteRows} from '../useFavouriteRows';
import FavouriteRow from './FavouriteRow';
import RenameSheet from './RenameSheet';

export default function FavouriteList({
  rows,
  actions,
}: {
  rows: NonNullable<FavouriteRows['rows']>;
  actions: FavouriteRows['actions'];
}) {
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState<Favourite | null>(null);

  return (
    <>
      <View className="px-5">
        {rows.map(({favourite, isDeleted}) => (
          <FavouriteRow
            key={favourite.placeId}
            favourite={favourite}
            isDeleted={isDeleted}
            onUndo={() => actions.restore(favourite)}
            onRename={() => setRenaming(favourite)}
            onDelete={() => actions.remove(favourite)}
          />
        ))}
      </View>
      {rows.every(({isDeleted}) => isDeleted) && (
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
          onRenamed={async renamed => {
            await actions.noteRenamed(renamed);
            setRenaming(null);
          }}
        />
      )}
    </>
  );
}

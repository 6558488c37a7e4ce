import {mdiStar, mdiStarOutline} from '@mdi/js';
import type {Place} from '@navmap/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';
import SpokenNotice from '@/components/SpokenNotice';
import {useTapGuard} from '@/hooks/useTapGuard';

import {useFavouriteStar} from '../useFavouriteStar';

/** The star, with `children` beside it and what came of the last press above. */
export default function FavouriteStar({
  place,
  children,
}: {
  place: Place;
  children: ReactNode;
}) {
  const {isSaved, outcome, error, press} = useFavouriteStar(place);
  const guard = useTapGuard();
  return (
    <>
      {outcome && <SpokenNotice kind="done" text={outcome} />}
      {error && <SpokenNotice kind="error" text={error.message} />}
      <View className="flex-row gap-2">
        <IconButton
          label={isSaved ? 'Remove Favourite' : 'Add Favourite'}
          icon={isSaved ? mdiStar : mdiStarOutline}
          tone="deep"
          className="min-w-16 rounded-xl bg-tint"
          onPress={guard(press)}
        />
        <View className="flex-1">{children}</View>
      </View>
    </>
  );
}

import {mdiStarOutline} from '@mdi/js';
import {SHOWING_SAVED_DATA} from '@navmap/core';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import {useFavourites} from '@/hooks/useFavourites';
import type {ScreenProps} from '@/navigation/screens';

import FavouriteList from './components/FavouriteList';

export default function FavouritesScreen({
  navigation,
}: ScreenProps<'Favourites'>) {
  const {favourites, signedIn, error, showingSaved, refetch, reload} =
    useFavourites();
  return (
    <Page title="Favourites">
      {showingSaved && (
        <SpokenNotice text={SHOWING_SAVED_DATA} className="mx-5 mb-2" />
      )}
      {!signedIn ? (
        <EmptyState
          icon={mdiStarOutline}
          title="Sign in to see your favourites"
          text="They are kept with your account.">
          <Button
            title="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      ) : favourites ? (
        <FavouriteList favourites={favourites} reload={reload} />
      ) : error ? (
        <Failure error={error} onRetry={refetch} />
      ) : (
        <Loading label="Loading your favourites" />
      )}
    </Page>
  );
}

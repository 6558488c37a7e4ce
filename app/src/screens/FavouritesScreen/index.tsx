import {mdiStarOutline} from '@mdi/js';
import {SHOWING_SAVED_DATA} from '@navmap/core';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import type {ScreenProps} from '@/navigation/screens';

import FavouriteList from './components/FavouriteList';
import {useFavouriteRows} from './useFavouriteRows';

export default function FavouritesScreen({
  navigation,
}: ScreenProps<'Favourites'>) {
  const {rows, outcome, signedIn, error, showingSaved, refetch, actions} =
    useFavouriteRows();
  // Under the list, where their coming moves no row.
  const notices = (showingSaved || outcome) && (
    <>
      {showingSaved && <SpokenNotice text={SHOWING_SAVED_DATA} />}
      {outcome && (
        <SpokenNotice
          key={outcome.count}
          kind={outcome.kind}
          text={outcome.text}
        />
      )}
    </>
  );
  return (
    <Page title="Favourites" footer={notices}>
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
      ) : rows ? (
        <FavouriteList rows={rows} actions={actions} />
      ) : error ? (
        <Failure error={error} onRetry={refetch} />
      ) : (
        <Loading label="Loading your favourites" />
      )}
    </Page>
  );
}

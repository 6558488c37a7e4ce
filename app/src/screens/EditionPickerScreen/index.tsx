import {editions} from '@navmap/core';
import {useSetAtom} from 'jotai';
import {useWindowDimensions, View} from 'react-native';

import {editionAtom} from '@/atoms/settings';
import Heading from '@/components/Heading';
import Page from '@/components/Page';
import TextSize from '@/components/TextSize';
import Words from '@/components/Words';
import {EDITIONS} from '@/constant/editions';
import {useTextScale} from '@/hooks/useTextScale';

import DoorwayPicture from './DoorwayPicture';
import EditionButton from './EditionButton';

const TITLE = 'Choose your edition';
const CHANGEABLE = 'You can change it later in Settings.';

/** The screen heights, at text size 1.0, from which each part leaves room for both buttons. */
const WORDS_FIT_DP = 600;
const PICTURE_FITS_DP = 840;

export default function EditionPickerScreen() {
  const choose = useSetAtom(editionAtom);
  const roomDp = useWindowDimensions().height / useTextScale();
  const buttonsFirst = roomDp < WORDS_FIT_DP;
  return (
    <Page title={TITLE} header={<View />}>
      <View className="grow gap-3 px-5">
        <TextSize />
        {roomDp >= PICTURE_FITS_DP && <DoorwayPicture />}
        <Heading level={1} variant={buttonsFirst ? 'heading' : 'display'}>
          {buttonsFirst ? TITLE : 'Get to a door you can use'}
        </Heading>
        {!buttonsFirst && (
          <Words tone="muted">{`${TITLE}. ${CHANGEABLE}`}</Words>
        )}
        {editions.map(edition => (
          <View key={edition} className="gap-2">
            <EditionButton edition={edition} onPress={() => choose(edition)} />
            {!buttonsFirst && (
              <Words variant="small" tone="muted">
                {EDITIONS[edition].summary}
              </Words>
            )}
          </View>
        ))}
        {buttonsFirst &&
          Object.values(EDITIONS)
            .map(({name, summary}) => `${name}: ${summary}`)
            .concat(CHANGEABLE)
            .map(text => (
              <Words key={text} variant="small" tone="muted">
                {text}
              </Words>
            ))}
      </View>
    </Page>
  );
}

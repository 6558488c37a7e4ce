import {editions} from '@navmap/core';
import {useSetAtom} from 'jotai';
import {View} from 'react-native';

import {editionAtom} from '@/atoms/settings';
import Heading from '@/components/Heading';
import Page from '@/components/Page';
import Words from '@/components/Words';

import DoorwayPicture from './DoorwayPicture';
import EditionCard from './EditionCard';

export default function EditionPickerScreen() {
  const choose = useSetAtom(editionAtom);
  return (
    <Page title="Choose your edition" header={<View />}>
      <View className="grow justify-end gap-3 px-5 pt-8">
        <DoorwayPicture />
        <Heading level={1} variant="display">
          Get to a door you can use
        </Heading>
        <Words tone="muted" className="pb-3">
          Choose your edition. You can change it later in Settings.
        </Words>
        {editions.map(edition => (
          <EditionCard
            key={edition}
            edition={edition}
            onPress={() => choose(edition)}
          />
        ))}
      </View>
    </Page>
  );
}

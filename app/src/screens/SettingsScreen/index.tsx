import {useRef} from 'react';
import {type ScrollView, View} from 'react-native';

import Page from '@/components/Page';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import AccountSection from './sections/AccountSection';
import EditionSection from './sections/EditionSection';
import LayersSection from './sections/LayersSection';
import PreferencesSection from './sections/PreferencesSection';
import SupportSection from './sections/SupportSection';

export default function SettingsScreen({route}: ScreenProps<'Settings'>) {
  const edition = useEdition();
  const atLayers = route.params?.section === 'layers';
  const page = useRef<ScrollView>(null);
  return (
    <Page title="Settings" scrollRef={page} takesFocus={!atLayers}>
      <EditionSection />
      {edition === 'blind' && (
        <View
          onLayout={
            atLayers
              ? ({nativeEvent}) =>
                  page.current?.scrollTo({
                    y: nativeEvent.layout.y,
                    animated: false,
                  })
              : undefined
          }>
          <LayersSection takesFocus={atLayers} />
        </View>
      )}
      <PreferencesSection />
      <SupportSection />
      <AccountSection />
    </Page>
  );
}

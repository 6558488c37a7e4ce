import {useRef} from 'react';
import {type LayoutChangeEvent, type ScrollView, View} from 'react-native';

import Page from '@/components/Page';
import TextSize from '@/components/TextSize';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import AccountSection from './sections/AccountSection';
import EditionSection from './sections/EditionSection';
import GuidanceSection from './sections/GuidanceSection';
import LayersSection from './sections/LayersSection';
import NeedsSection from './sections/NeedsSection';
import PreferencesSection from './sections/PreferencesSection';
import SupportSection from './sections/SupportSection';

export default function SettingsScreen({route}: ScreenProps<'Settings'>) {
  const edition = useEdition();
  const section = route.params?.section;
  const page = useRef<ScrollView>(null);
  // Only on arrival: a new text size lays the page out again.
  const hasScrolled = useRef(false);
  function scrollHere({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      page.current?.scrollTo({y: layout.y, animated: false});
    }
  }
  return (
    <Page title="Settings" scrollRef={page} takesFocus={section !== 'layers'}>
      <View className="px-5">
        <TextSize />
      </View>
      <EditionSection />
      <View onLayout={section === 'needs' ? scrollHere : undefined}>
        <NeedsSection />
      </View>
      {edition === 'blind' && (
        <View onLayout={section === 'layers' ? scrollHere : undefined}>
          <LayersSection takesFocus={section === 'layers'} />
        </View>
      )}
      <PreferencesSection />
      <GuidanceSection />
      <SupportSection />
      <AccountSection />
    </Page>
  );
}

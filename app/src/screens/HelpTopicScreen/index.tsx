import {View} from 'react-native';

import Page from '@/components/Page';
import Words from '@/components/Words';
import type {ScreenProps} from '@/navigation/screens';

export default function HelpTopicScreen({route}: ScreenProps<'HelpTopic'>) {
  const {title, paragraphs} = route.params;
  return (
    <Page title={title}>
      <View className="gap-4 px-5 pt-2">
        {paragraphs.map(paragraph => (
          <Words key={paragraph}>{paragraph}</Words>
        ))}
      </View>
    </Page>
  );
}

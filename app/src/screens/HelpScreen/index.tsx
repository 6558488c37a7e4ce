import {View} from 'react-native';

import Page from '@/components/Page';
import Row from '@/components/Row';

import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import {helpTopicsOf} from './topics';

export default function HelpScreen({navigation}: ScreenProps<'Help'>) {
  return (
    <Page title="Help">
      <View className="px-5">
        {helpTopicsOf(useEdition()).map(topic => (
          <Row
            key={topic.title}
            title={topic.title}
            onPress={() => navigation.navigate('HelpTopic', topic)}
          />
        ))}
      </View>
    </Page>
  );
}

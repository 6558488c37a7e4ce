import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import CityCredit from '@/components/CityCredit';
import Row from '@/components/Row';
import Section from '@/components/Section';

export default function SupportSection() {
  const navigation = useNavigation();
  return (
    <Section title="Support">
      <Row title="Help" onPress={() => navigation.navigate('Help')} />
      <Row title="Feedback" onPress={() => navigation.navigate('Feedback')} />
      <View className="pt-3">
        <CityCredit />
      </View>
    </Section>
  );
}

import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Draft} from '@/atoms/feedbackDrafts';
import Row from '@/components/Row';

/** Once its trip is over, this is the only way back to a message about a spot. */
export default function UnsentMessages({drafts}: {drafts: Draft[]}) {
  const navigation = useNavigation();
  return (
    <View className="px-5 pb-4">
      {drafts.map(({id, place, spot}) => (
        <Row
          key={id}
          title={`Your message about ${(spot ?? place)?.name}`}
          detail="Not sent yet"
          onPress={() =>
            navigation.dispatch(StackActions.push('Feedback', {place, spot}))
          }
        />
      ))}
    </View>
  );
}

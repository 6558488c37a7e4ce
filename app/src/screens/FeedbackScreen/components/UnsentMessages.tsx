import {StackActions, useNavigation} from '@react-navigation/native';

import type {Draft} from '@/atoms/feedbackDrafts';
import Row from '@/components/Row';
import Section from '@/components/Section';

/** Once its trip is over, this is the only way back to a message about a spot. */
export default function UnsentMessages({drafts}: {drafts: Draft[]}) {
  const navigation = useNavigation();
  return (
    <Section title="Not sent yet">
      {drafts.map(({id, place, spot}) => (
        <Row
          key={id}
          title={`Your message about ${(spot ?? place)?.name}`}
          onPress={() =>
            navigation.dispatch(StackActions.push('Feedback', {place, spot}))
          }
        />
      ))}
    </Section>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import {
  contactAtom,
  forgetAccountAtom,
  signOutAtom,
  tokenAtom,
} from '@/atoms/session';
import Button from '@/components/Button';
import Section from '@/components/Section';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';
import {useOnLeave} from '@/hooks/useOnLeave';
import {useTapGuard} from '@/hooks/useTapGuard';

import DeleteAccountSheet from '../components/DeleteAccountSheet';

export default function AccountSection() {
  const navigation = useNavigation();
  const guard = useTapGuard();
  const signedIn = useAtomValue(tokenAtom) !== null;
  const contact = useAtomValue(contactAtom);
  const signOut = useSetAtom(signOutAtom);
  const forgetAccount = useSetAtom(forgetAccountAtom);
  const [confirming, setConfirming] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);
  // Were the end of the page to shrink, all of it would slide under her finger.
  const [height, setHeight] = useState(0);
  // Whoever signs in next has confirmed nothing.
  useOnLeave(() => {
    setOutcome(null);
    setConfirming(false);
  });

  function signInOrOut() {
    if (signedIn) {
      signOut();
      setOutcome('Signed out');
    } else {
      navigation.navigate('SignIn');
    }
  }
  const who = contact ? `Signed in as ${contact}` : 'You are signed in.';

  return (
    <Section title="Account">
      <View
        className="gap-2"
        style={{minHeight: outcome ? height : 0}}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
        <Button
          title={signedIn ? 'Sign out' : 'Sign in'}
          look="secondary"
          onPress={guard(signInOrOut)}
        />
        {outcome && <SpokenNotice kind="done" text={outcome} />}
        <Words tone="muted">
          {signedIn
            ? who
            : 'An account keeps your favourites in the blind edition.'}
        </Words>
        {signedIn && (
          <Button
            title="Delete account"
            look="danger"
            className="mt-4"
            onPress={() => setConfirming(true)}
          />
        )}
      </View>
      {confirming && (
        <DeleteAccountSheet
          onDeleted={() => {
            forgetAccount();
            setConfirming(false);
            setOutcome('Your account is deleted');
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}

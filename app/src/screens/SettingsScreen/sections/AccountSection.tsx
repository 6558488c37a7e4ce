import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import {unlessStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {tokenAtom} from '@/atoms/session';
import Button from '@/components/Button';
import Section from '@/components/Section';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';
import {useOnLeave} from '@/hooks/useOnLeave';

import DeleteAccountSheet from '../components/DeleteAccountSheet';

export default function AccountSection() {
  const api = useApi();
  const navigation = useNavigation();
  const [token, setToken] = useAtom(tokenAtom);
  const [confirming, setConfirming] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);
  // Whoever signs in next has confirmed nothing.
  useOnLeave(() => {
    setOutcome(null);
    setConfirming(false);
  });

  function endSession(words: string) {
    setToken(null);
    setConfirming(false);
    setOutcome(words);
  }
  // The token goes even with no connection: the phone may be about to change hands.
  const signOut = useMutation({
    mutationFn: () => api.signOut().catch(unlessStatus(401)),
    onSuccess: () => endSession('Signed out'),
    onError: () =>
      endSession('Signed out on this phone. The server could not be told.'),
  });

  return (
    <Section title="Account">
      <View className="gap-2">
        {outcome && <SpokenNotice kind="done" text={outcome} />}
        <Words tone="muted">
          {token
            ? 'You are signed in.'
            : 'An account keeps your favourites in the blind edition.'}
        </Words>
        <Button
          title={token ? 'Sign out' : 'Sign in'}
          look="secondary"
          busy={signOut.isPending}
          onPress={token ? signOut.mutate : () => navigation.navigate('SignIn')}
        />
        {token && (
          <Button
            title="Delete account"
            look="danger"
            onPress={() => setConfirming(true)}
          />
        )}
      </View>
      {confirming && (
        <DeleteAccountSheet
          onDeleted={() => endSession('Your account is deleted')}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}

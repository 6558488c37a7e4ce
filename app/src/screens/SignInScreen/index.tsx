import {useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useState} from 'react';

import {tokenAtom} from '@/atoms/session';
import type {ScreenProps} from '@/navigation/screens';

import CodeForm from './components/CodeForm';
import ContactForm from './components/ContactForm';

export default function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const queryClient = useQueryClient();
  const setToken = useSetAtom(tokenAtom);
  const [{contact, codeSent}, setProgress] = useState({
    contact: '',
    codeSent: false,
  });

  function finish(token: string) {
    setToken(token);
    // Whatever was refused for want of a session is asked again.
    void queryClient.invalidateQueries({
      predicate: ({state}) => state.error !== null,
    });
    navigation.goBack();
  }

  return codeSent ? (
    <CodeForm
      contact={contact}
      onSignedIn={finish}
      onChangeContact={() => setProgress({contact, codeSent: false})}
    />
  ) : (
    <ContactForm
      contact={contact}
      onSent={sentTo => setProgress({contact: sentTo, codeSent: true})}
    />
  );
}

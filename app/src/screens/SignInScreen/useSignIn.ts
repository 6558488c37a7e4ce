import {LIMITS} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useApi} from '@/api/useApi';
import {lastCodeAtom, signInAtom} from '@/atoms/session';
import {useDevice} from '@/device/useDevice';
import {useEdition} from '@/hooks/useEdition';

const SIGNED_IN = 'You are signed in';

export interface SentCode {
  contact: string;
  minutesLeft: number;
}

/** She has few codes an hour, so one that still works is taken up again. */
export function useSignIn() {
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const {speaker} = useDevice();
  const edition = useEdition();

  function workingCode(): SentCode | null {
    const last = store.get(lastCodeAtom);
    if (!last) {
      return null;
    }
    const minutesLeft = Math.round(
      LIMITS.codeLifetimeMinutes - (Date.now() - last.sentAt) / 60_000,
    );
    return minutesLeft > 0 ? {contact: last.contact, minutesLeft} : null;
  }
  const [sent, setSent] = useState(workingCode);

  async function sendNewCode(contact: string) {
    await api.sendCode({contact});
    store.set(lastCodeAtom, {contact, sentAt: Date.now()});
    setSent(workingCode());
  }

  return {
    sent,
    lastContact: workingCode()?.contact ?? '',
    sendNewCode,
    async askForCode(contact: string) {
      const working = workingCode();
      return working?.contact === contact
        ? setSent(working)
        : sendNewCode(contact);
    },
    changeContact: () => setSent(null),
    finish(token: string, contact: string) {
      store.set(signInAtom, token, contact);
      // Not by a notice, which would fall silent as this screen closes.
      if (edition === 'blind') {
        speaker.say({text: SIGNED_IN, topic: 'signIn', priority: 'info'});
      } else {
        AccessibilityInfo.announceForAccessibility(SIGNED_IN);
      }
      // Whatever was refused for want of a session is asked again.
      void queryClient.invalidateQueries({
        predicate: ({state}) => state.error !== null,
      });
      navigation.goBack();
    },
  };
}

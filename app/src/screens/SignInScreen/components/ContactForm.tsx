import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {HANDLES_401} from '@/api/createQueryClient';
import {sessionEndedAtom} from '@/atoms/session';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';

export default function ContactForm({
  contact,
  onSubmit,
}: {
  contact: string;
  onSubmit: (contact: string) => Promise<void>;
}) {
  const sessionEnded = useAtomValue(sessionEndedAtom);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {contact},
  });
  const send = useMutation({
    mutationFn: onSubmit,
    meta: HANDLES_401,
    onError: ({message}) => setError('contact', {message}, {shouldFocus: true}),
  });
  const submit = handleSubmit(request => {
    if (!send.isPending) {
      send.mutate(request.contact);
    }
  });
  return (
    <Page
      title="Sign in"
      takesFocus={false}
      footer={
        <Button title="Send code" busy={send.isPending} onPress={submit} />
      }>
      <View className="gap-5 px-5 pt-2">
        {sessionEnded && (
          <SpokenNotice
            kind="caution"
            text="Your session has ended. Sign in again."
          />
        )}
        <Words tone="muted">
          An account keeps your favourites. We send you a code, so there is no
          password.
        </Words>
        <FormField
          control={control}
          name="contact"
          label="Phone or e-mail"
          autoFocus
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
      </View>
    </Page>
  );
}

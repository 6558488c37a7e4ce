import {zodResolver} from '@hookform/resolvers/zod';
import {verifyRequestSchema} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {HANDLES_401} from '@/api/createQueryClient';
import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';

import type {SentCode} from '../useSignIn';

export default function CodeForm({
  contact,
  minutesLeft,
  onResend,
  onSignedIn,
  onChangeContact,
}: SentCode & {
  onResend: () => Promise<void>;
  onSignedIn: (token: string) => void;
  onChangeContact: () => void;
}) {
  const api = useApi();
  const {control, handleSubmit, setError, reset} = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: {contact, code: ''},
  });
  const verify = useMutation({mutationFn: api.verifyCode, meta: HANDLES_401});
  const resend = useMutation({
    mutationFn: onResend,
    meta: HANDLES_401,
    onSuccess: () => reset(),
  });
  const submit = handleSubmit(request => {
    if (!verify.isPending) {
      // Given here, these do not run once the traveller has gone back.
      verify.mutate(request, {
        onSuccess: ({token}) => onSignedIn(token),
        onError: ({message}) =>
          setError('code', {message}, {shouldFocus: true}),
      });
    }
  });
  const sent = resend.isSuccess ? 'A new code' : 'A code';
  const lifetime = minutesLeft === 1 ? 'a minute' : `${minutesLeft} minutes`;
  return (
    <Page
      title="Sign in"
      takesFocus={false}
      footer={
        <Button title="Sign in" busy={verify.isPending} onPress={submit} />
      }>
      <View className="gap-5 px-5 pt-2">
        {!resend.isPending && (
          <SpokenNotice
            kind={resend.error ? 'error' : 'info'}
            text={
              resend.error?.message ??
              `${sent} was sent to ${contact}. It works for ${lifetime}.`
            }
          />
        )}
        <FormField
          control={control}
          name="code"
          label="Six-digit code"
          autoFocus
          selectTextOnFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
        <View className="gap-2">
          <Button
            title="Send a new code"
            look="plain"
            busy={resend.isPending}
            onPress={resend.mutate}
          />
          <Button
            title="Use another phone or e-mail"
            look="plain"
            onPress={onChangeContact}
          />
        </View>
      </View>
    </Page>
  );
}

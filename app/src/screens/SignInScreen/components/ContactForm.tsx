import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {HANDLES_401} from '@/api/createQueryClient';
import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import Page from '@/components/Page';
import Words from '@/components/Words';

export default function ContactForm({
  contact,
  onSent,
}: {
  contact: string;
  onSent: (contact: string) => void;
}) {
  const api = useApi();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {contact},
  });
  const send = useMutation({
    mutationFn: api.sendCode,
    meta: HANDLES_401,
    onSuccess: (_, request) => onSent(request.contact),
    onError: ({message}) => setError('contact', {message}, {shouldFocus: true}),
  });
  const submit = handleSubmit(request => {
    if (!send.isPending) {
      send.mutate(request);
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

import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useApi} from '@/api/useApi';
import {useEdition} from '@/hooks/useEdition';

import {type Draft, draftAtom, formSchema, newDraft} from './draft';

/** Takes up the saved draft if there is one, and saves each change until it is sent. */
export function useFeedbackForm(currentPlace: Draft['place']) {
  const api = useApi();
  const store = useStore();
  const appEdition = useEdition();
  const [first] = useState(
    () => store.get(draftAtom) ?? newDraft(currentPlace),
  );
  const {control, handleSubmit, subscribe} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: first,
  });
  const send = useMutation({
    mutationFn: ({place, ...rest}: Draft) =>
      api.sendFeedback({...rest, placeId: place?.id, appEdition}),
    // The traveller may have left, come back and written on while it was on its way.
    onSuccess: (_, {text}) =>
      store.set(draftAtom, draft =>
        draft?.text.trim() === text ? null : draft,
      ),
  });
  const isSent = send.isSuccess;
  useEffect(() => {
    if (!isSent) {
      return subscribe({
        formState: {values: true},
        callback: ({values}) =>
          store.set(draftAtom, values.text.trim() ? {...values} : null),
      });
    }
  }, [subscribe, store, isSent]);

  // A draft about one place stays about it, even when reopened from another.
  const places = [
    first.place,
    currentPlace?.id === first.place?.id ? null : currentPlace,
  ].filter(place => place !== null);
  return {
    control,
    places,
    send,
    submit: handleSubmit(draft => send.mutate(draft)),
  };
}

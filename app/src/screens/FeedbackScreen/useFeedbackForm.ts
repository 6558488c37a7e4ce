import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import {useCallback, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useApi} from '@/api/useApi';
import {
  type Draft,
  draftsAtom,
  draftSchema,
  type FeedbackSubject,
} from '@/atoms/feedbackDrafts';
import {useEdition} from '@/hooks/useEdition';

import {keyOf, newDraft} from './subject';

/** Takes up the subject's draft if there is one, and saves each change until it is sent. */
export function useFeedbackForm(subject: FeedbackSubject) {
  const api = useApi();
  const appEdition = useEdition();
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const [first] = useState(
    () =>
      drafts.find(draft => keyOf(draft) === keyOf(subject)) ??
      newDraft(subject),
  );
  const {control, handleSubmit, subscribe} = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: first,
  });
  const keep = useCallback(
    (draft: Draft) =>
      setDrafts(all =>
        all
          .filter(({id}) => id !== draft.id)
          .concat(draft.text.trim() ? {...draft} : []),
      ),
    [setDrafts],
  );
  const send = useMutation({
    mutationFn: ({place, spot, leavesPlaceOut, ...message}: Draft) =>
      api.sendFeedback({
        ...message,
        ...(!leavesPlaceOut && {placeId: place?.id, spot}),
        appEdition,
      }),
    // A spot's message may be sent as it was offered, with nothing typed.
    onMutate: keep,
    // The traveller may have left, come back and written on while it was on its way.
    onSuccess: (_, sent) =>
      setDrafts(all =>
        all.filter(({id, text}) => id !== sent.id || text.trim() !== sent.text),
      ),
  });
  const isSent = send.isSuccess;
  useEffect(() => {
    if (!isSent) {
      return subscribe({
        formState: {values: true},
        callback: ({values}) => keep(values),
      });
    }
  }, [subscribe, keep, isSent]);

  return {
    control,
    send,
    submit: handleSubmit(draft => send.mutate(draft)),
    otherDrafts: drafts.filter(({id}) => id !== first.id),
  };
}

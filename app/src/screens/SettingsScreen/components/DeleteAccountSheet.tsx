import {ACCOUNT_DELETED} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';

import type {ApiError} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import Sheet from '@/components/Sheet';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';

export default function DeleteAccountSheet({
  onDeleted,
  onClose,
}: {
  onDeleted: () => void;
  onClose: () => void;
}) {
  const api = useApi();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () =>
      api.deleteAccount().catch((refusal: ApiError) => {
        // The answer to an earlier try was lost, or she deleted it on another phone.
        if (refusal.code !== ACCOUNT_DELETED) {
          throw refusal;
        }
      }),
    onSuccess: onDeleted,
  });
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          {error && <SpokenNotice kind="error" text={error.message} />}
          <Button
            title="Delete for good"
            look="danger"
            busy={isPending}
            onPress={mutate}
          />
          <Button title="Cancel" look="plain" onPress={onClose} />
        </>
      }>
      <Words>
        Your favourites and unsent messages are deleted with it. Feedback that
        you sent stays, with no link to you. This cannot be undone.
      </Words>
    </Sheet>
  );
}

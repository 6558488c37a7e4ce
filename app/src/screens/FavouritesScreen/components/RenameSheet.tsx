import {zodResolver} from '@hookform/resolvers/zod';
import {
  type Favourite,
  type FavouriteRename,
  favouriteRenameSchema,
} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';

import {useApi} from '@/api/useApi';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';

export default function RenameSheet({
  favourite,
  onRenamed,
  onClose,
}: {
  favourite: Favourite;
  onRenamed: (favourite: Favourite) => Promise<void>;
  onClose: () => void;
}) {
  const api = useApi();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(favouriteRenameSchema),
    defaultValues: {label: favourite.label},
  });
  const rename = useMutation({
    mutationFn: (values: FavouriteRename) =>
      api.renameFavourite(favourite.id, values),
    onSuccess: onRenamed,
    onError: ({message}) => setError('label', {message}, {shouldFocus: true}),
  });
  const submit = handleSubmit(values => rename.mutate(values));
  return (
    <Sheet
      title="Rename"
      onClose={onClose}
      footer={<Button title="Save" busy={rename.isPending} onPress={submit} />}>
      <FormField
        control={control}
        name="label"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}

import {type ComponentProps, useId} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {View} from 'react-native';

import {classes} from './classes';
import Input from './Input';
import SpokenNotice from './SpokenNotice';
import Words from './Words';

/** A text field of a form, with its label above and its error below. */
export default function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  className,
  ...rest
}: Omit<ComponentProps<typeof Input>, 'aria-label'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}) {
  const {field, fieldState, formState} = useController({control, name});
  const error = fieldState.error?.message;
  const errorId = useId();
  return (
    <View className="gap-2">
      <Words variant="label" aria-hidden>
        {label}
      </Words>
      <Input
        {...rest}
        {...(error && {'aria-invalid': true, 'aria-describedby': errorId})}
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        className={classes(
          'min-h-14 border bg-field px-4',
          error ? 'border-bad' : 'border-outline',
          className,
        )}
      />
      {error && (
        <View id={errorId}>
          {/* Said again at each try, or a second press would get silence. */}
          <SpokenNotice key={formState.submitCount} kind="error" text={error} />
        </View>
      )}
    </View>
  );
}

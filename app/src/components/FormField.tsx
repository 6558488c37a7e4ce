import {use, useEffect, useId, useRef} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {Platform, type TextStyle, View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {colour, textStyle} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

import {RevealContext} from './Scroller';
import SpokenNotice from './SpokenNotice';
import Words from './Words';

const MULTILINE = {minHeight: 128, paddingTop: 12, paddingBottom: 12};
/** Paper would remove the browser's focus ring. */
const KEEP_RING = Platform.select({web: {outline: null} as TextStyle});

/** A text field of a form. Its error goes above it, where the keyboard cannot hide it. */
export default function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  ...rest
}: TextInputProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}) {
  const {field, fieldState, formState} = useController({control, name});
  const {submitCount} = formState;
  const error = fieldState.error?.message;
  const errorId = useId();
  const {lineHeight, ...type} = textStyle('body', useTextScale());

  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error && frame.current) {
      reveal(frame.current);
    }
  }, [reveal, error, submitCount]);

  return (
    <View ref={frame} className="gap-2">
      <Words variant="label" aria-hidden>
        {label}
      </Words>
      {error && (
        <View id={errorId}>
          {/* Said again at each try, or a second press would get silence. */}
          <SpokenNotice key={submitCount} kind="error" text={error} />
        </View>
      )}
      <TextInput
        {...rest}
        {...(error && {'aria-invalid': true, 'aria-describedby': errorId})}
        ref={field.ref}
        mode="outlined"
        error={Boolean(error)}
        aria-label={label}
        accessibilityHint={error}
        allowFontScaling={false}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={{fontSize: type.fontSize, backgroundColor: colour.field}}
        // On iOS a line height pushes a single line off centre.
        contentStyle={[
          type,
          KEEP_RING,
          rest.multiline && {...MULTILINE, lineHeight},
        ]}
      />
    </View>
  );
}

import {mdiArrowLeft, mdiCloseCircle} from '@mdi/js';
import {LIMITS} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {type TextInput, View} from 'react-native';

import IconButton from '@/components/IconButton';
import Input from '@/components/Input';

export default function SearchBar({
  text,
  placeholder,
  onChange,
  children,
}: {
  text: string;
  placeholder: string;
  onChange: (text: string) => void;
  /** At the end of the bar. */
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const field = useRef<TextInput>(null);
  return (
    <View className="mx-5 mt-2 flex-row items-center rounded-lg bg-field">
      <IconButton
        label="Back"
        icon={mdiArrowLeft}
        onPress={navigation.goBack}
      />
      <Input
        ref={field}
        aria-label="Search"
        placeholder={placeholder}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchTextLength}
        value={text}
        onChangeText={onChange}
        className="min-w-0 flex-1 px-2"
      />
      {text !== '' && (
        <IconButton
          label="Clear text"
          icon={mdiCloseCircle}
          tone="muted"
          onPress={() => {
            onChange('');
            field.current?.focus();
          }}
        />
      )}
      {children}
    </View>
  );
}

import {mdiClose} from '@mdi/js';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Heading from './Heading';
import IconButton from './IconButton';
import Scroller from './Scroller';
import SecondTapShield from './SecondTapShield';

/** A choice or a confirmation over the dimmed screen. It is open for as long as it is rendered. */
export default function Sheet({
  title,
  footer,
  onClose,
  children,
}: {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <View className="flex-1 bg-scrim" style={{paddingTop: top}}>
          <View
            aria-hidden
            className="min-h-6 flex-1"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            // Fabric would lift its children out, beyond the escape gesture.
            collapsable={false}
            className="shrink rounded-t-sheet bg-white"
            style={{paddingBottom: bottom}}
            onAccessibilityEscape={onClose}>
            <View className="flex-row items-center py-2 pl-5 pr-2">
              <Heading className="flex-1">{title}</Heading>
              <IconButton label="Close" icon={mdiClose} onPress={onClose} />
            </View>
            <Scroller className="gap-2 px-5 pb-4">{children}</Scroller>
            {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <SecondTapShield />
    </Modal>
  );
}

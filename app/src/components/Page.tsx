import {mdiArrowLeft} from '@mdi/js';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, type ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ReadingPlaceContext, useReadingPlace} from '@/hooks/useReadingPlace';

import BeaconCaption from './BeaconCaption';
import {classes} from './classes';
import Heading from './Heading';
import IconButton from './IconButton';
import Scroller from './Scroller';

/** The frame at the root of every screen: safe area, title bar, content, and a fixed bar for the main action. */
export default function Page({
  title,
  spokenTitle,
  header,
  showsTitle = true,
  action,
  footer,
  scroll = true,
  scrollRef,
  takesFocus = true,
  onMagicTap,
  children,
}: {
  title: string;
  /** Where a screen reader would misread the title. */
  spokenTitle?: string;
  /** Replaces the title bar. */
  header?: ReactNode;
  /** False where the content opens with the title. */
  showsTitle?: boolean;
  /** Sits at the end of the title bar. */
  action?: ReactNode;
  footer?: ReactNode;
  /** False for a screen that holds a map or its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** False where a field or a section takes the focus instead. */
  takesFocus?: boolean;
  /** VoiceOver's two-finger double tap. */
  onMagicTap?: () => void;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const hasBack = useNavigationState(({routes}) => routes[0].key !== key);
  const {top, right, bottom, left} = useSafeAreaInsets();
  const place = useReadingPlace(title, takesFocus);
  return (
    <ReadingPlaceContext value={place}>
      <View
        ref={place.frame}
        // Fabric would flatten it, and its gestures would not reach it.
        collapsable={false}
        // React Native calls the first, but only if the second is there: see its patch.
        {...(onMagicTap && {onMagicTap, onAccessibilityMagicTap: onMagicTap})}
        onAccessibilityEscape={hasBack ? navigation.goBack : undefined}
        role="main"
        aria-label={spokenTitle ?? title}
        tabIndex={-1}
        className="flex-1 bg-white"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}>
        <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
          {header ?? (
            <View
              className={classes(
                'min-h-14 flex-row items-center gap-1 py-1 pr-2',
                hasBack ? 'pl-2' : 'pl-5',
              )}>
              {hasBack && (
                <IconButton
                  label="Back"
                  icon={mdiArrowLeft}
                  onPress={navigation.goBack}
                />
              )}
              <View className="flex-1">
                {showsTitle && (
                  <Heading level={1} aria-label={spokenTitle}>
                    {title}
                  </Heading>
                )}
              </View>
              {action}
            </View>
          )}
          {scroll ? (
            <Scroller ref={scrollRef} className="grow pb-6">
              {children}
            </Scroller>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          <BeaconCaption />
          {footer && (
            <View className="gap-2 border-t border-hairline px-5 py-3">
              {footer}
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </ReadingPlaceContext>
  );
}

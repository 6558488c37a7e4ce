import {
  createContext,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import {ScrollView, type View} from 'react-native';

const MARGIN_DP = 8;

/** React Native's types leave this method out. */
type Scrolling = ScrollView & {getInnerViewRef(): View};

/** Scrolls a view to the top. Of several that ask at once, the first wins. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** The scrolling part of a page or a sheet. `className` styles its content. */
export default function Scroller({
  ref,
  className,
  children,
}: {
  ref?: Ref<ScrollView>;
  className: string;
  children: ReactNode;
}) {
  const scroller = useRef<Scrolling>(null);
  const asked = useRef(false);
  useImperativeHandle(ref, () => scroller.current!, []);

  const reveal = useCallback((view: View) => {
    if (asked.current) {
      return;
    }
    asked.current = true;
    requestAnimationFrame(() => {
      asked.current = false;
      const shown = scroller.current;
      if (shown) {
        view.measureLayout(shown.getInnerViewRef(), (_x, y) =>
          shown.scrollTo({y: y - MARGIN_DP, animated: false}),
        );
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={className}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

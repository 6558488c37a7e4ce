import {type ReactNode, useEffect, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

import {useTextScale} from '@/hooks/useTextScale';

/** No row of two lines is lower, so enough rows can be drawn without measuring any. */
const LEAST_ROW_DP = {frame: 32, text: 40};
const SCREENS_DRAWN = 1.25;
const SCROLL_REPORT_MS = 50;

/**
 * A long list that draws its rows as the reader nears them, and then keeps them, so that a screen reader
 * meets each in order. FlashList reuses rows, and FlatList can go blank in a browser once its rows have moved.
 */
export default function GrowingList<Item>({
  items,
  renderRows,
  header,
  footer,
  heightDp,
  restartOn,
  onScroll,
}: {
  items: readonly Item[];
  /** Gives a `Row` of at least two lines for each. */
  renderRows: (drawn: Item[]) => ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  /** Where the list is known to be lower than the window. */
  heightDp?: number;
  /** When this changes, the list returns to its top. */
  restartOn?: unknown;
  onScroll?: () => void;
}) {
  const scroller = useRef<ScrollView>(null);
  const rowDp = LEAST_ROW_DP.frame + LEAST_ROW_DP.text * useTextScale();
  const window = useWindowDimensions();
  const rowsAhead = Math.ceil(
    ((heightDp ?? window.height) * SCREENS_DRAWN) / rowDp,
  );
  const [furthest, setFurthest] = useState({rows: 0, restartOn});
  if (furthest.restartOn !== restartOn) {
    setFurthest({rows: 0, restartOn});
  }
  const hasScrolled = useRef(false);
  useEffect(() => {
    // Even a scroll that goes nowhere makes a browser lay out the page.
    if (hasScrolled.current) {
      scroller.current?.scrollTo({y: 0, animated: false});
    }
  }, [restartOn]);
  const drawn = furthest.rows + rowsAhead;

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerClassName="px-5 pb-4"
      scrollEventThrottle={SCROLL_REPORT_MS}
      onScroll={({nativeEvent}) => {
        const rows = Math.ceil(nativeEvent.contentOffset.y / rowDp);
        hasScrolled.current = true;
        setFurthest(was => (rows > was.rows ? {...was, rows} : was));
        onScroll?.();
      }}>
      {header}
      {renderRows(items.slice(0, drawn))}
      {drawn >= items.length && footer}
    </ScrollView>
  );
}

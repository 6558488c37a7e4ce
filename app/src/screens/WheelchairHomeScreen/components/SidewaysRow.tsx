import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {type ReactNode, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';

import IconButton from '@/components/IconButton';

/** Less than a full view, so that a chip cut by the edge comes fully into sight. */
const VIEWS_PER_PRESS = 0.7;

/** Chips that scroll, beside an arrow that shows that there are more and saves a swipe. */
export default function SidewaysRow({children}: {children: ReactNode}) {
  const row = useRef<ScrollView>(null);
  const place = useRef({offset: 0, width: 0});
  const [atEnd, setAtEnd] = useState(false);
  const scrollOn = () => {
    const {offset, width} = place.current;
    row.current?.scrollTo({x: atEnd ? 0 : offset + width * VIEWS_PER_PRESS});
  };
  return (
    <View className="flex-row">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        contentContainerClassName="gap-1.5 px-2"
        onLayout={({nativeEvent}) => {
          place.current.width = nativeEvent.layout.width;
        }}
        onScroll={({nativeEvent: {contentOffset, contentSize}}) => {
          place.current.offset = contentOffset.x;
          setAtEnd(
            contentOffset.x + place.current.width >= contentSize.width - 1,
          );
        }}>
        {children}
      </ScrollView>
      <IconButton
        label={atEnd ? 'First layers' : 'More layers'}
        icon={atEnd ? mdiChevronLeft : mdiChevronRight}
        tone="action"
        className="rounded-none border-l border-hairline"
        onPress={scrollOn}
      />
    </View>
  );
}

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

/** A sideways drag this long moves the pages. Anything less may still be the list scrolling. */
const DRAG_SLOP = 10;

export interface PagesProps {
  pages: ReactElement[];
  current: number;
  size: { width: number; height: number };
  onMove: () => void;
  onSettle: (page: number) => void;
}

export function SwipedPages({ pages, current, size, onMove, onSettle }: PagesProps) {
  const carousel = useRef<CarouselRef>(null);
  const [first] = useState(current);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== current)
      carousel.current?.scrollTo({ index: current, animated: true });
  }, [current]);
  return (
    <GestureHandlerRootView style={size}>
      <Carousel
        ref={carousel}
        data={pages}
        defaultIndex={first}
        loop={false}
        style={size}
        onScrollStart={onMove}
        onSnapToItem={onSettle}
        onConfigurePanGesture={gesture => gesture.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])}
        renderItem={({ item }) => item}
      />
    </GestureHandlerRootView>
  );
}

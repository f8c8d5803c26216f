import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const MIN_SWIPE_DISTANCE = 40;

export default function PagerView({
  ref,
  initialPage = 0,
  onPageSelected,
  onPageScrollStateChanged,
  children,
  ...viewProps
}) {
  const scrollerRef = useRef(null);
  const position = useRef(initialPage);
  const scrollState = useRef('idle');
  const dragStartX = useRef(null);

  function scrollToPage(pageIndex, behavior) {
    const scroller = scrollerRef.current;
    scroller.scrollTo({ left: pageIndex * scroller.clientWidth, behavior });
  }

  function setScrollState(pageScrollState) {
    if (scrollState.current !== pageScrollState) {
      scrollState.current = pageScrollState;
      onPageScrollStateChanged?.({ nativeEvent: { pageScrollState } });
    }
  }

  useLayoutEffect(() => scrollToPage(position.current, 'instant'), []);
  useImperativeHandle(ref, () => ({
    setPage: pageIndex => scrollToPage(pageIndex, 'smooth'),
    setPageWithoutAnimation: pageIndex => scrollToPage(pageIndex, 'instant'),
  }));

  function handleScroll({ currentTarget: { scrollLeft, clientWidth } }) {
    // A screen that is covered by another has no width.
    if (clientWidth === 0) {
      return;
    }
    const pageIndex = Math.round(scrollLeft / clientWidth);
    const isAligned = Math.abs(scrollLeft - pageIndex * clientWidth) < 2;
    if (pageIndex !== position.current) {
      position.current = pageIndex;
      onPageSelected?.({ nativeEvent: { position: pageIndex } });
    }
    setScrollState(isAligned ? 'idle' : 'settling');
  }

  // Browsers scroll on a touch drag, but not on a mouse drag.
  function handlePointerDown({ pointerType, clientX }) {
    dragStartX.current = pointerType === 'mouse' ? clientX : null;
  }

  function handlePointerMove({ buttons, clientX, currentTarget, pointerId }) {
    const distance = (dragStartX.current ?? clientX) - clientX;
    if (buttons === 1 && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      dragStartX.current = null;
      // Capturing keeps the release from pressing a control on the page.
      currentTarget.setPointerCapture(pointerId);
      scrollToPage(position.current + Math.sign(distance), 'smooth');
    }
  }

  return (
    <View {...viewProps}>
      <div
        ref={scrollerRef}
        className="pager"
        onScroll={handleScroll}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
      >
        {Children.map(
          children,
          page => page && <div className="pager-page">{page}</div>,
        )}
      </div>
    </View>
  );
}

import { useRef, useState } from 'react';

/** Tracks the PagerView that is given pagerProps. */
export function usePager() {
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const scrollRef = useRef({ pageIndex: 0, isIdle: true, onIdle: null });

  function handlePageSelected({ nativeEvent: { position } }) {
    scrollRef.current.pageIndex = position;
    setPageIndex(position);
  }

  function handleScrollStateChanged({ nativeEvent: { pageScrollState } }) {
    scrollRef.current.isIdle = pageScrollState === 'idle';
    if (scrollRef.current.isIdle) {
      scrollRef.current.onIdle?.();
    }
  }

  return {
    pageIndex,
    pagerProps: {
      ref: pagerRef,
      onPageSelected: handlePageSelected,
      onPageScrollStateChanged: handleScrollStateChanged,
    },
    showPage: index => pagerRef.current.setPage(index),

    /** Resolves to the index of the page on which scrolling stops. */
    async waitForIdlePage() {
      if (!scrollRef.current.isIdle) {
        await new Promise(resolve => {
          scrollRef.current.onIdle = resolve;
        });
      }
      return scrollRef.current.pageIndex;
    },
  };
}

import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Renders every page. Tests swipe with fireEvent(pager, 'swipe', pageIndex). */
export default function FakePagerView({
  ref,
  initialPage = 0,
  onPageSelected,
  onPageScrollStateChanged,
  ...props
}) {
  const [pageIndex, setPageIndex] = useState(initialPage);

  function setPage(position) {
    setPageIndex(position);
    onPageScrollStateChanged?.({
      nativeEvent: { pageScrollState: 'settling' },
    });
    onPageSelected?.({ nativeEvent: { position } });
    onPageScrollStateChanged?.({ nativeEvent: { pageScrollState: 'idle' } });
  }

  useImperativeHandle(ref, () => ({ setPage }));

  return (
    <View
      testID="pager-view"
      {...props}
      pageIndex={pageIndex}
      onSwipe={setPage}
    />
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import AppText from './AppText';

/** The scrolling page of a tab: caption and title, an action beside them, then children 14 pt apart. overlay floats at the top. */
export default function TabScreen({
  title,
  caption,
  action,
  overlay,
  onScroll,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-1">
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          // Touches in a sheet are captured by the ScrollView that renders it.
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          showsVerticalScrollIndicator={false}
        >
          <View
            className="gap-3.5 px-4 pt-1"
            style={{ paddingBottom: clearance }}
          >
            <View className="min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-3">
              <View className="shrink">
                {caption}
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </AppText>
              </View>
              {action}
            </View>
            {children}
          </View>
        </ScrollView>
        {overlay}
      </View>
    </View>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../../constants/theme';
import { usePlatform } from '../../../context/PlatformContext';
import { useFirstPaintItems } from '../../../hooks/useFirstPaintItems';
import { CARD_SIZE } from '../cardLayout';
import GroupsCard from './GroupsCard';
import LongestEntryCard from './LongestEntryCard';
import PeriodCard from './PeriodCard';
import ScaledCard from './ScaledCard';
import TopActivitiesCard from './TopActivitiesCard';
import TotalCard from './TotalCard';

const CARD_COMPONENTS = {
  period: PeriodCard,
  total: TotalCard,
  topActivities: TopActivitiesCard,
  groups: GroupsCard,
  longestEntry: LongestEntryCard,
};

/** Fills the available space with a page for each of cards, a list of { kind, viewRef }. */
export default function CardPager({ summary, cards, pageIndex, pagerProps }) {
  const { PagerView } = usePlatform();
  const paintedCards = useFirstPaintItems(cards, 1);
  const [scale, setScale] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setScale(
      Math.min(
        (layout.width - 2 * PAGE_MARGIN) / CARD_SIZE.width,
        layout.height / CARD_SIZE.height,
      ),
    );
  }

  return (
    <View className="mt-1 flex-1" onLayout={handleLayout}>
      <PagerView style={styles.fill} {...pagerProps}>
        {cards.map(({ kind, viewRef }, index) => {
          const CardComponent = CARD_COMPONENTS[kind];
          return (
            <View
              key={kind}
              collapsable={false}
              aria-hidden={index !== pageIndex}
              className="flex-1 items-center justify-center"
            >
              <ScaledCard scale={scale} viewRef={viewRef}>
                {index < paintedCards.length && (
                  <CardComponent summary={summary} />
                )}
              </ScaledCard>
            </View>
          );
        })}
      </PagerView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

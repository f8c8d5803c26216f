import { faBarsStaggered } from '@fortawesome/free-solid-svg-icons/faBarsStaggered';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import TabScreen from '../../components/TabScreen';
import { t } from '../../localization/i18n';
import CompactRunningBar from './components/CompactRunningBar';
import ForgottenTimerBanner from './components/ForgottenTimerBanner';
import RunningCard from './components/RunningCard';
import TileBoard from './components/TileBoard';
import TodayDate from './components/TodayDate';

// How far the running card scrolls before its name is out of view.
const COMPACT_BAR_SCROLL_DISTANCE = 48;

export default function TodayScreen({ navigation }) {
  const [isCardOutOfView, setIsCardOutOfView] = useState(false);
  const compactBarOffsetRef = useRef(Infinity);

  function handleCardLayout({ nativeEvent: { layout } }) {
    compactBarOffsetRef.current = layout.y + COMPACT_BAR_SCROLL_DISTANCE;
  }

  return (
    <TabScreen
      title={t('common.today')}
      caption={<TodayDate />}
      action={
        <Button
          label={t('timeline.title')}
          icon={faBarsStaggered}
          variant="tonal"
          size="medium"
          onPress={() => navigation.navigate('Timeline', { dayAt: Date.now() })}
        />
      }
      overlay={isCardOutOfView && <CompactRunningBar />}
      onScroll={event =>
        setIsCardOutOfView(
          event.nativeEvent.contentOffset.y > compactBarOffsetRef.current,
        )
      }
    >
      <ForgottenTimerBanner />
      <View onLayout={handleCardLayout}>
        <RunningCard />
      </View>
      <TileBoard />
    </TabScreen>
  );
}

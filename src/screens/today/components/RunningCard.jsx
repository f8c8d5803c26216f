import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from '../../../domain/numbers';
import { useRunningEntry } from '../../../hooks/coreQueries';
import { CARD_FONT_SCALE } from '../cardLayout';
import { useRecentChange } from '../useRecentChange';
import BrandSurface from './BrandSurface';
import CardFooter from './CardFooter';
import IdleStatus from './IdleStatus';
import RunningStatus from './RunningStatus';

const CARD_HEIGHT = 176;

/** Has one height whether or not something runs, so that the tiles beneath it never move. */
function RunningCard() {
  const runningEntry = useRunningEntry();
  const recentChange = useRecentChange();
  const height =
    CARD_HEIGHT * clamp(useWindowDimensions().fontScale, 1, CARD_FONT_SCALE);

  return (
    <BrandSurface
      testID="running-card"
      isRunning={runningEntry !== null}
      className="justify-between px-[18px] pb-3.5 pt-4"
      style={{ height }}
    >
      {runningEntry ? (
        <RunningStatus entry={runningEntry} recentChange={recentChange} />
      ) : (
        <IdleStatus recentChange={recentChange} />
      )}
      <CardFooter runningEntry={runningEntry} recentChange={recentChange} />
    </BrandSurface>
  );
}

export default memo(RunningCard);

import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import { useState } from 'react';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import RowIcon from '../../../components/RowIcon';
import { useSettings } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';
import WeekStartSheet from './WeekStartSheet';

export default function WeekStartRow() {
  const { weekStartsOn } = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const weekdayName = t(`weekdays.long.${weekStartsOn}`);

  return (
    <>
      <ListRow
        aria-label={`${t('settings.weekStart')} ${weekdayName}`}
        leading={<RowIcon icon={faCalendarWeek} />}
        title={t('settings.weekStart')}
        trailing={
          <AppText
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {weekdayName}
          </AppText>
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <WeekStartSheet
          weekStartsOn={weekStartsOn}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

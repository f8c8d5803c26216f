import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { getLatestTime } from '../../../domain/exportFile';
import { formatCount } from '../../../localization/formatCount';
import {
  formatNumericDate,
  formatTimeWithDay,
} from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

const LIST_NAMES = ['entries', 'activities', 'reminders'];

export default function FileSummary({ file }) {
  const [now] = useState(Date.now);
  const { entries, exportedAt } = file;

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {LIST_NAMES.map(listName => (
          <View key={listName} accessible className="grow">
            <AppText variant="subtitle" isTabular>
              {formatCount(file[listName].length)}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {t(`import.${listName}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View className="border-t border-border pt-2">
        {entries.length > 0 && (
          <AppText variant="caption" tone="textMuted">
            {t('import.range', {
              first: formatNumericDate(entries[0].startAt, now),
              last: formatNumericDate(getLatestTime(entries.at(-1)), now),
            })}
          </AppText>
        )}
        <AppText variant="caption" tone="textMuted">
          {t('import.exportedAt', { time: formatTimeWithDay(exportedAt, now) })}
        </AppText>
      </View>
    </Card>
  );
}

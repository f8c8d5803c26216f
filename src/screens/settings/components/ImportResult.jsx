import AppText from '../../../components/AppText';
import InlineMessage from '../../../components/InlineMessage';
import { formatCount } from '../../../localization/formatCount';
import { t } from '../../../localization/i18n';
import SuccessMessage from './SuccessMessage';

export default function ImportResult({ importedCount, skippedCount, notices }) {
  return (
    <>
      <SuccessMessage
        message={t('import.result', {
          importedCount: formatCount(importedCount),
          skippedCount: formatCount(skippedCount),
        })}
      />
      {skippedCount > 0 && (
        <AppText variant="caption" tone="textMuted" className="px-1">
          {t('import.skippedCaption')}
        </AppText>
      )}
      {notices.map(notice => (
        <InlineMessage
          key={notice}
          tone="warning"
          message={t(`import.notices.${notice}`)}
        />
      ))}
    </>
  );
}

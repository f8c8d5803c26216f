import ConfirmSheet from '../../../components/ConfirmSheet';
import { useServices } from '../../../context/ServicesContext';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { formatTimeWithDay } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

export default function ClockBeforeStartSheet({ runningEntry, onClose }) {
  const services = useServices();
  const { name } = useActivityLookup()(runningEntry.activityId);

  return (
    <ConfirmSheet
      title={t('clock.title')}
      body={t('clock.beforeStart', {
        name,
        time: formatTimeWithDay(runningEntry.startAt, Date.now()),
      })}
      confirmLabel={t('clock.discard')}
      confirmVariant="danger"
      cancelLabel={t('clock.keep')}
      action={() => services.entries.remove(runningEntry.id)}
      onClose={onClose}
    />
  );
}

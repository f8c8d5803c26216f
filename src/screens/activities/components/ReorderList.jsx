import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { showErrorToast } from '../../../components/toasts';
import { useServices } from '../../../context/ServicesContext';
import { t } from '../../../localization/i18n';

const DIRECTIONS = [
  { offset: -1, icon: faArrowUp, labelKey: 'activities.moveUp' },
  { offset: 1, icon: faArrowDown, labelKey: 'activities.moveDown' },
];

/** The activities of one group, each with buttons that move it. */
export default function ReorderList({ activities }) {
  const services = useServices();

  function renderRow(activity, index) {
    const buttons = DIRECTIONS.map(({ offset, icon, labelKey }) => (
      <IconButton
        key={offset}
        icon={icon}
        label={t(labelKey, { name: activity.name })}
        tone="primary"
        disabled={!activities[index + offset]}
        onPress={() =>
          services.activities
            .move({ id: activity.id, offset })
            .catch(showErrorToast)
        }
      />
    ));
    return (
      <ListRow
        key={activity.id}
        leading={<ActivityIcon activity={activity} />}
        title={activity.name}
        trailing={<View className="-my-1 -mr-2 flex-row">{buttons}</View>}
      />
    );
  }

  return <ListCard>{activities.map(renderRow)}</ListCard>;
}

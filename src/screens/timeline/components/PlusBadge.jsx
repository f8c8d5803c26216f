import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { View } from 'react-native';
import Icon from '../../../components/Icon';

/** Stands where an activity's icon will be once one is chosen. */
export default function PlusBadge() {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-[13px] bg-primary-surface">
      <Icon icon={faPlus} tone="primary" />
    </View>
  );
}

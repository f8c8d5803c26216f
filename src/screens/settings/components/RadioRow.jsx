import { View } from 'react-native';
import ListRow from '../../../components/ListRow';

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      leading={
        <View
          className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${
            isSelected ? 'border-primary' : 'border-text-muted'
          }`}
        >
          {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
        </View>
      }
      {...rowProps}
    />
  );
}

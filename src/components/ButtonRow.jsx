import { Children } from 'react';
import { View } from 'react-native';
import { useIsScreenNarrow } from './screenSize';

const MIN_ROW_WIDTH = 300;

/** Buttons of equal width side by side, or stacked where large text would wrap their labels. */
export default function ButtonRow({ children }) {
  const isStacked = useIsScreenNarrow(MIN_ROW_WIDTH);

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
      {Children.toArray(children).map(button => (
        <View
          key={button.key}
          className={isStacked ? 'self-stretch' : 'flex-1'}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

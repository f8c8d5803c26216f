import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { useIsScreenShort } from './screenSize';

const CIRCLE_CLASSES = {
  primary: 'bg-primary-surface',
  danger: 'bg-danger-surface',
};

/** A card that says why there is nothing to show. children are its buttons. */
export default function EmptyState({
  icon,
  title,
  body,
  tone = 'primary',
  children,
}) {
  const isShort = useIsScreenShort();

  return (
    <Card className={`items-center ${isShort ? 'p-4' : 'px-6 py-8'}`}>
      <View
        className={`items-center justify-center rounded-full ${
          isShort ? 'mb-2 h-12 w-12' : 'mb-4 h-24 w-24'
        } ${CIRCLE_CLASSES[tone]}`}
      >
        <Icon icon={icon} size={isShort ? 20 : 38} tone={tone} />
      </View>
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.7}
        className="text-center"
      >
        {title}
      </AppText>
      <AppText tone="textMuted" className="mt-1 text-center">
        {body}
      </AppText>
      {children ? (
        <View className={`gap-1 self-stretch ${isShort ? 'mt-3' : 'mt-5'}`}>
          {children}
        </View>
      ) : null}
    </Card>
  );
}

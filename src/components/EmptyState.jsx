import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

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
  return (
    <Card className="items-center px-6 py-8">
      <View
        className={`mb-4 h-24 w-24 items-center justify-center rounded-full ${CIRCLE_CLASSES[tone]}`}
      >
        <Icon icon={icon} size={38} tone={tone} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="textMuted" className="mt-1 text-center">
        {body}
      </AppText>
      {children ? (
        <View className="mt-5 gap-1 self-stretch">{children}</View>
      ) : null}
    </Card>
  );
}

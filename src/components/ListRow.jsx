import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const ROW_CLASSES = 'min-h-[56px] flex-row items-center gap-3 py-2.5';

/** A row of a ListCard. With onPress it is a button and gets a chevron, unless hasChevron is false. */
export default function ListRow({
  leading,
  title,
  caption,
  trailing,
  tone = 'text',
  onPress,
  hasChevron = true,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText weight="semibold" tone={tone}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      className={`${ROW_CLASSES} active:opacity-60`}
      onPress={onPress}
      {...pressableProps}
    >
      {content}
      {hasChevron && <Icon icon={faChevronRight} size={13} tone="textMuted" />}
    </Pressable>
  );
}

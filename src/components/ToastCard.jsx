import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function ToastCard({ message, action, isError, onHide }) {
  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View
      testID="toast"
      className="mx-4 min-h-[56px] flex-row items-center gap-3 self-stretch rounded-tile border border-border bg-surface py-1.5 pl-4 pr-2 dark:bg-border"
      style={SHADOWS.floating}
    >
      <Icon
        icon={isError ? faCircleExclamation : faCircleCheck}
        size={18}
        tone={isError ? 'danger' : 'primary'}
      />
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        className="flex-1 py-1"
      >
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="tonal"
          size="medium"
          maxFontScale={1.3}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

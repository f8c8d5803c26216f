import { View } from 'react-native';
import Button from '../../../components/Button';
import InlineMessage from '../../../components/InlineMessage';
import { showErrorToast } from '../../../components/toasts';

/** A warning above the button that resolves it. A failure of action shows the message of errorKey. */
export default function WarningWithAction({
  message,
  actionLabel,
  action,
  errorKey = 'errors.openSettingsFailed',
}) {
  return (
    <View className="rounded-tile bg-warning-surface">
      <InlineMessage message={message} tone="warning" />
      <Button
        label={actionLabel}
        variant="warning"
        size="medium"
        className="mx-4 mb-3"
        onPress={() => action().catch(error => showErrorToast(error, errorKey))}
      />
    </View>
  );
}

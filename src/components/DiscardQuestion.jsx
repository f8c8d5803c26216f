import { View } from 'react-native';
import Button from './Button';
import InlineMessage from './InlineMessage';
import { t } from '../localization/i18n';

/** Asks, inside a sheet, before its input is lost: iOS cannot present a second sheet above it. */
export default function DiscardQuestion({ onCancel, onConfirm }) {
  return (
    <>
      <InlineMessage tone="warning" message={t('discard.body')} />
      <View className="flex-row gap-2">
        <Button
          label={t('discard.cancel')}
          variant="neutral"
          className="flex-1"
          onPress={onCancel}
        />
        <Button
          label={t('discard.confirm')}
          variant="danger"
          className="flex-1"
          onPress={onConfirm}
        />
      </View>
    </>
  );
}

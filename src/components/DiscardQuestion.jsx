import Button from './Button';
import ButtonRow from './ButtonRow';
import InlineMessage from './InlineMessage';
import { t } from '../localization/i18n';

/** Asks, inside a sheet, before its input is lost: iOS cannot present a second sheet above it. */
export default function DiscardQuestion({ onCancel, onConfirm }) {
  return (
    <>
      <InlineMessage tone="warning" message={t('discard.body')} />
      <ButtonRow>
        <Button
          label={t('discard.cancel')}
          variant="neutral"
          onPress={onCancel}
        />
        <Button
          label={t('discard.confirm')}
          variant="danger"
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

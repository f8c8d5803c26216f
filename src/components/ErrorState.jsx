import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { t } from '../localization/i18n';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({
  title = t('errorScreen.readTitle'),
  body = t('errorScreen.readBody'),
  onRetry,
}) {
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="danger"
      title={title}
      body={body}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

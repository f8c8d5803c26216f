import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { t } from '../../../localization/i18n';
import { CARD_FONT_SCALE } from '../cardLayout';

export default function UndoButton({ isCompact = false, onPress }) {
  const sharedProps = { label: t('common.undo'), icon: faRotateLeft, onPress };

  return isCompact ? (
    <IconButton
      {...sharedProps}
      iconSize={14}
      tone="onBrand"
      className="bg-brand-control"
    />
  ) : (
    <Button
      {...sharedProps}
      variant="onBrandTonal"
      size="small"
      maxFontScale={CARD_FONT_SCALE}
    />
  );
}

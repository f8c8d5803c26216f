import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import Button from '../../../components/Button';
import { useRunCommand } from '../../../context/CommandContext';
import { t } from '../../../localization/i18n';
import { CARD_FONT_SCALE } from '../cardLayout';

export default function StopButton() {
  const runCommand = useRunCommand();

  return (
    <Button
      label={t('running.stop')}
      icon={faStop}
      variant="onBrand"
      size="medium"
      maxFontScale={CARD_FONT_SCALE}
      onPress={() => runCommand({ type: 'stop' })}
    />
  );
}

import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { t } from '../../../localization/i18n';

const BUTTONS = [
  { action: 'save', icon: faDownload, variant: 'outline' },
  { action: 'share', icon: faShareNodes, variant: 'primary' },
];

export default function ExportButtons({ pendingAction, onExport }) {
  return (
    <View className="flex-row gap-2.5 px-4">
      {BUTTONS.map(({ action, icon, variant }) => (
        <Button
          key={action}
          label={t(`recap.${action}`)}
          icon={icon}
          variant={variant}
          isBusy={pendingAction === action}
          maxFontScale={1.25}
          className="flex-1"
          onPress={() => onExport(action)}
        />
      ))}
    </View>
  );
}

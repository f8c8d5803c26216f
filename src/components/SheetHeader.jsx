import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { t } from '../localization/i18n';
import AppText from './AppText';
import IconButton from './IconButton';

/** Shows a back button if onBack is given, else a close button if onClose is. */
export default function SheetHeader({ title, subtitle, onBack, onClose }) {
  return (
    <View className="px-4 pb-2 pt-1">
      <View className="min-h-[44px] flex-row items-center gap-2">
        {onBack && (
          <IconButton
            icon={faArrowLeft}
            label={t('common.back')}
            className="bg-surface"
            style={SHADOWS.card}
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="subtitle"
          maxFontSizeMultiplier={1.3}
          className="flex-1 px-1"
        >
          {title}
        </AppText>
        {!onBack && onClose && (
          <IconButton
            icon={faXmark}
            label={t('common.close')}
            tone="textMuted"
            className="-mr-1"
            onPress={onClose}
          />
        )}
      </View>
      {subtitle ? (
        <AppText
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={1.3}
          className="-mt-1 px-1"
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { t } from '../../../localization/i18n';
import { CARD_FONT_SCALE } from '../cardLayout';
import CardMessage from './CardMessage';
import TodayTotal from './TodayTotal';
import UndoButton from './UndoButton';

export default function IdleStatus({ recentChange }) {
  return (
    <>
      <View>
        <AppText
          variant="subtitle"
          tone="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={CARD_FONT_SCALE}
        >
          {t('running.idleTitle')}
        </AppText>
        <AppText
          tone="onBrandMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {t('running.idleBody')}
        </AppText>
      </View>
      <View className="min-h-[44px] flex-row items-center gap-2">
        {recentChange ? (
          <>
            <CardMessage message={recentChange.message} />
            <UndoButton onPress={recentChange.undo} />
          </>
        ) : (
          <TodayTotal />
        )}
      </View>
    </>
  );
}

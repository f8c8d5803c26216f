import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { t } from '../../../localization/i18n';

/** The arrows are the alternative to swiping. */
export default function PageIndicator({ pageIndex, pageCount, onChange }) {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <IconButton
        icon={faChevronLeft}
        iconSize={13}
        tone="textMuted"
        label={t('recap.previousCard')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('recap.position', {
          number: pageIndex + 1,
          cardCount: pageCount,
        })}
        className="flex-row gap-1.5"
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            className={`h-2 rounded-full ${
              index === pageIndex
                ? 'w-6 bg-primary'
                : 'w-2 bg-text-muted opacity-40'
            }`}
          />
        ))}
      </View>
      <IconButton
        icon={faChevronRight}
        iconSize={13}
        tone="textMuted"
        label={t('recap.nextCard')}
        disabled={pageIndex >= pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

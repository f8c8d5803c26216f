import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { createRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PermissionSheet from '../../../components/PermissionSheet';
import { listRecapCardKinds } from '../../../domain/recap';
import { t } from '../../../localization/i18n';
import { useCardExport } from '../useCardExport';
import { usePager } from '../usePager';
import CardPager from './CardPager';
import ExportButtons from './ExportButtons';
import PageIndicator from './PageIndicator';

const MAX_CARD_COUNT = 5;
const MIN_BOTTOM_PADDING = 12;

export default function RecapStory({ summary }) {
  const insets = useSafeAreaInsets();
  const [viewRefs] = useState(() =>
    Array.from({ length: MAX_CARD_COUNT }, createRef),
  );
  const cards = listRecapCardKinds(summary).map((kind, index) => ({
    kind,
    viewRef: viewRefs[index],
  }));
  const { pageIndex, pagerProps, showPage, waitForIdlePage } = usePager();
  const { pendingAction, isPermissionDenied, dismissDenial, exportCard } =
    useCardExport(summary.period, async () => cards[await waitForIdlePage()]);

  return (
    <View
      className="flex-1"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <CardPager
        summary={summary}
        cards={cards}
        pageIndex={pageIndex}
        pagerProps={pagerProps}
      />
      <PageIndicator
        pageIndex={pageIndex}
        pageCount={cards.length}
        onChange={showPage}
      />
      <ExportButtons pendingAction={pendingAction} onExport={exportCard} />
      {isPermissionDenied && (
        <PermissionSheet
          icon={faImages}
          title={t('recap.permissionTitle')}
          body={t('recap.permissionBody')}
          onClose={dismissDenial}
        />
      )}
    </View>
  );
}

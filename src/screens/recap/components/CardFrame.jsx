import { StyleSheet, View } from 'react-native';
import Logo from '../../../components/Logo';
import { RECAP_GRADIENTS } from '../../../constants/theme';
import { usePlatform } from '../../../context/PlatformContext';
import { formatNumericPeriod } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import { CARD_MARGIN } from '../cardLayout';
import CardText from './CardText';

const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 1 };

/** What all cards share: the gradient of kind, label and title above children, and the footer. */
export default function CardFrame({ kind, period, label, title, children }) {
  const { LinearGradient } = usePlatform();

  return (
    <>
      <LinearGradient
        colors={RECAP_GRADIENTS[kind]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.ring} />
      <View style={styles.content}>
        <CardText size={19} weight="bold" className="uppercase tracking-[2px]">
          {label}
        </CardText>
        <CardText role="heading" size={52} weight="extrabold" className="mt-1">
          {title}
        </CardText>
        <View className="flex-1 justify-center pb-2">{children}</View>
        <View className="flex-row items-center gap-3">
          <Logo size={32} />
          <CardText size={21} weight="bold" className="flex-1">
            {t('app.name')}
          </CardText>
          <CardText size={20}>{formatNumericPeriod(period)}</CardText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -270,
    right: -280,
    width: 560,
    height: 560,
    borderRadius: 280,
    borderWidth: 84,
    borderColor: '#FFFFFF14',
  },
  content: {
    flex: 1,
    paddingHorizontal: CARD_MARGIN,
    paddingTop: 84,
    paddingBottom: 64,
  },
});

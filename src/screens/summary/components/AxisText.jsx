import AppText from '../../../components/AppText';

export default function AxisText({ children }) {
  return (
    <AppText variant="micro" tone="textMuted" maxFontSizeMultiplier={1.2}>
      {children}
    </AppText>
  );
}

import AppText from '../../../components/AppText';

const LINE_HEIGHT_RATIO = 1.3;

/** White text whose size ignores the system's font scale. */
export default function CardText({ size = 17, style, ...textProps }) {
  return (
    <AppText
      tone="onBrand"
      allowFontScaling={false}
      style={{
        fontSize: size,
        lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
        ...style,
      }}
      {...textProps}
    />
  );
}

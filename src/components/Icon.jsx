import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useThemeColors } from '../context/ThemeContext';

/** A Font Awesome icon in the color token tone, or in an explicit color. */
function Icon({ icon, size = 16, tone = 'text', color }) {
  const colors = useThemeColors();
  return (
    <FontAwesomeIcon icon={icon} size={size} color={color ?? colors[tone]} />
  );
}

export default memo(Icon);

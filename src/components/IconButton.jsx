import { Pressable } from 'react-native';
import Icon from './Icon';

/** A round 44 pt button. className sets its background. */
export default function IconButton({
  icon,
  label,
  tone = 'text',
  iconSize = 16,
  disabled = false,
  className = '',
  style,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={style}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${
        disabled ? 'opacity-30' : ''
      } ${className}`}
    >
      <Icon icon={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}

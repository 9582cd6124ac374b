// An icon with a thumb-sized touch target.
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param label what a screen reader says */
export function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

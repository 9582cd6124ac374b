// Text in the app's typeface.
import { Text } from 'react-native';
import { colors, textStyles } from '../constants/theme';

const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.3;

/**
 * @param variant a key of `textStyles`
 * @param isSecondary uses the secondary text color
 * @param isCompact limits the system text scale, for labels inside fixed-size controls
 */
export function AppText({ variant = 'body', isSecondary, isCompact, color, style, ...textProps }) {
  const defaultColor = isSecondary ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}

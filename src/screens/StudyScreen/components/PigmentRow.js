// One palette color: swatch, nearest pigment, a hex code that copies, and its share.
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { chooseTextColor } from '../../../color/chooseTextColor';
import { describePigmentMatch, getPigment } from '../../../color/pigments';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  colors,
  MIN_TOUCH_SIZE,
  NARROW_WINDOW_WIDTH,
  radii,
  spacing,
} from '../../../constants/theme';
import { useToast } from '../../../hooks/useToast';
import { panelStyles } from '../styles';

// The name's width at normal text size below which the hex code and share move to a second line.
const MIN_NAME_WIDTH = 80;
const SWATCH_SIZE = 40;

export function PigmentRow({ color, percentage, isHighlighted, onPress }) {
  const showToast = useToast();
  const { width, fontScale } = useWindowDimensions();
  // A narrow phone has no room for a column of shares, so each goes on its swatch.
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const swatchTextColor = chooseTextColor(color.hex);
  const { name, colorIndex } = getPigment(color.pigmentId);
  const detail = `${colorIndex} · ${describePigmentMatch(color.deltaE)}`;

  async function copyHex() {
    await setStringAsync(color.hex);
    impactAsync(ImpactFeedbackStyle.Light);
    showToast(`Copied ${color.hex}`);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${detail}, ${percentage}%`}
        aria-selected={isHighlighted}
        accessibilityHint="Shows where this color lies"
        onPress={onPress}
        style={[styles.pigment, { flexBasis: SWATCH_SIZE + MIN_NAME_WIDTH * fontScale }]}
      >
        <View style={[styles.swatch, { backgroundColor: color.hex }]}>
          {isHighlighted && <Icon name="eye" size={18} color={swatchTextColor} />}
          {!isHighlighted && isNarrow && (
            <AppText variant="label" isCompact color={swatchTextColor}>
              {percentage}%
            </AppText>
          )}
        </View>
        <View style={panelStyles.fill}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.figures}>
        <Touchable aria-label={`Copy ${color.hex}`} onPress={copyHex} style={styles.hexTarget}>
          <View style={styles.hex}>
            <AppText variant="label" style={styles.hexText}>
              {color.hex}
            </AppText>
          </View>
        </Touchable>
        {!isNarrow && (
          <AppText aria-hidden variant="button" style={panelStyles.number}>
            {percentage}%
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  pigment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    boxShadow: 'inset 0 0 0 1px rgba(0, 0, 0, 0.08)',
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  hexTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  hex: {
    minWidth: 76,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  hexText: { fontSize: 12, textAlign: 'center' },
});

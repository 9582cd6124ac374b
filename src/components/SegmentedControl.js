// One choice among a few, in a rounded track that wraps when the options do not fit.
import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { formatControlLabel } from '../content/formatText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param label names the group for screen readers
 * @param options `[{ value, label, spokenLabel?, isLocked? }]`
 * @param columnCount splits the track into equal columns; by default options fit their labels
 */
export function SegmentedControl({ label, options, value, onChange, columnCount, style }) {
  // Rounded down so that a full row never wraps; the columns then grow to fill it.
  // Only columns grow, since on phones a growing child stretches its track across the whole row.
  const columnStyle = columnCount && {
    flexGrow: 1,
    flexBasis: `${Math.floor(100 / columnCount)}%`,
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const spokenLabel = option.spokenLabel ?? option.label;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={formatControlLabel(spokenLabel, option.isLocked)}
            aria-checked={isSelected}
            onPress={() => {
              selectionAsync();
              onChange(option.value);
            }}
            style={[styles.target, columnStyle]}
          >
            <View
              style={[
                styles.segment,
                !columnCount && styles.paddedSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText
                variant="label"
                isCompact={Boolean(columnCount)}
                isSecondary={option.isLocked}
                color={isSelected ? colors.inverseText : undefined}
              >
                {option.label}
              </AppText>
              {option.isLocked && <Icon name="lock-closed" size={9} color={colors.secondaryText} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.control,
  },
  target: { minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.round,
  },
  paddedSegment: { paddingHorizontal: 10 },
  selectedSegment: { backgroundColor: colors.text },
});

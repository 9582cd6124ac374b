// A rounded on/off control.
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../constants/theme';
import { formatControlLabel } from '../content/formatText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchableSwitch } from './TouchableSwitch';

/** @param onChange receives the opposite of `isOn`, also while `isLocked` */
export function ToggleChip({ label, isOn, isLocked, onChange }) {
  const color = isOn ? colors.inverseText : colors.text;

  return (
    <TouchableSwitch
      aria-label={formatControlLabel(label, isLocked)}
      isOn={isOn}
      onChange={onChange}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.activeChip]}>
        {isLocked && <Icon name="lock-closed" size={12} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </TouchableSwitch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  activeChip: { backgroundColor: colors.text },
});

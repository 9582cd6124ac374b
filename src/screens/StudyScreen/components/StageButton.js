// A small dark disc in a corner of the stage, inside a full-sized touch target.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';

export function StageButton({ icon, label, isBusy, onPress }) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.inverseText} />
        ) : (
          <Icon name={icon} size={18} color={colors.inverseText} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 5 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});

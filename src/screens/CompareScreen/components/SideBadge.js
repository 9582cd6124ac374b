// The number that marks a study as the first or the second.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, radii } from '../../../constants/theme';

/** @param index 0 or 1 */
export function SideBadge({ index }) {
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="label" isCompact style={styles.number}>
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  number: { fontSize: 11, lineHeight: 15 },
});

// The row above the grid: the number of studies and the way to select two.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';

/** @param onCompare omitted while a selection is under way */
export function LibraryToolbar({ studyCount, onCompare }) {
  return (
    <View style={styles.toolbar}>
      <AppText variant="note" isSecondary style={styles.count}>
        {studyCount} studies, newest first
      </AppText>
      {onCompare && (
        <Touchable aria-label="Compare two studies" onPress={onCompare} style={styles.button}>
          <Icon name="git-compare-outline" size={17} />
          <AppText variant="label">Compare</AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
    paddingLeft: spacing.sm + 1,
  },
  count: { flex: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});

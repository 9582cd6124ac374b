// Holds buttons above the home indicator, over a fade that the grid scrolls under.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../constants/theme';

/** Room for two stacked buttons, which large text needs. */
export const FLOATING_BAR_HEIGHT = 128;

export function FloatingBar({ children }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    backgroundImage: `linear-gradient(to bottom, ${colors.background}00, ${colors.background} 55%)`,
    pointerEvents: 'box-none',
  },
  content: { width: '100%', maxWidth: 440 },
});

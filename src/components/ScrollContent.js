// A scrolling column of cards, clear of the home indicator and centered on a tablet.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../constants/theme';

export function ScrollContent({ contentContainerStyle, ...scrollViewProps }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
});

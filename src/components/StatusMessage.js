// A centered empty, denied or failed state that fills its parent and says what to do next.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollContent } from './ScrollContent';

/**
 * @param icon an Ionicons name
 * @param illustration an element that replaces the icon
 * @param children the actions, stacked
 */
export function StatusMessage({ icon, illustration, title, detail, children }) {
  useAnnouncement(title);
  return (
    <ScrollContent contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration ?? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText isSecondary style={styles.detail}>
        {detail}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  title: { marginTop: spacing.md, textAlign: 'center' },
  detail: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 340, gap: spacing.sm, marginTop: spacing.lg },
});

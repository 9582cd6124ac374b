// A flat white card with an optional title row.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** @param accessory shown at the end of the title row */
export function Card({ title, accessory, children, style, ...viewProps }) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});

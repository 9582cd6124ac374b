// The frame that the Library's three headers share, so that the grid stays put between them.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const headerStyles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});

// An inline failure message, for sheets and dialogs.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { RowText } from './RowText';

export function ErrorNotice({ title, detail }) {
  useAnnouncement(title);
  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon name="alert-circle" size={20} color={colors.destructive} />
      <RowText title={title} detail={detail} style={styles.texts} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.control,
  },
  texts: { flex: 1, gap: 2 },
});

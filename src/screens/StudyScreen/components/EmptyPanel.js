// A mode's panel when the mode found nothing in the picture.
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../constants/theme';

export function EmptyPanel({ title, detail, children }) {
  return (
    <Card title={title} style={styles.panel}>
      <AppText isSecondary>{detail}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xs, paddingBottom: spacing.xs } });

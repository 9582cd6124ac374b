// Blocks a new study when the free tier's library is full.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import { getErrorMessage } from '../../../content/errorMessages';

export function StudyLimitSheet({ onDelete, onUpgrade, onClose }) {
  const { title, detail } = getErrorMessage({ code: 'studyLimit' });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText isSecondary>{detail}</AppText>
      <View style={styles.buttons}>
        <Button label="Go Premium" onPress={onUpgrade} />
        <Button label="Delete a study" variant="secondary" onPress={onDelete} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginTop: spacing.xs } });

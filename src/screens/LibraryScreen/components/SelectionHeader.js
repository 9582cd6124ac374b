// Says what tapping a card does while the Library is selecting.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackDismissal } from '../../../hooks/useBackDismissal';
import { headerStyles } from '../styles';

function getInstruction({ purpose, ids }) {
  if (purpose === 'delete') return 'Choose a study to delete';
  return ids.length === 0 ? 'Choose two studies' : 'Choose the second study';
}

/** @param selection `{ purpose: 'compare' | 'delete', ids }` */
export function SelectionHeader({ selection, onCancel }) {
  const instruction = getInstruction(selection);
  useBackDismissal(onCancel);
  useAnnouncement(instruction);
  return (
    <View style={headerStyles.header}>
      <AppText role="heading" variant="section" isCompact style={styles.instruction}>
        {instruction}
      </AppText>
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ instruction: { flex: 1 } });

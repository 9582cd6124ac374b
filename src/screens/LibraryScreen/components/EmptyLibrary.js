// The Library before the first study.
import { StyleSheet } from 'react-native';
import { IllustrationTriptych } from '../../../components/IllustrationTriptych';
import { StatusMessage } from '../../../components/StatusMessage';

export function EmptyLibrary({ children }) {
  return (
    <StatusMessage
      illustration={<IllustrationTriptych style={styles.illustration} />}
      title="No studies yet"
      detail="Bring in a reference photo or a master painting to see its values, color and composition."
    >
      {children}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 420, aspectRatio: 2.1 },
});

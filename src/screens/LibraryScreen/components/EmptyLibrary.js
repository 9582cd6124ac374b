// The Library before the first study.
import { StyleSheet, View } from 'react-native';
import { IllustrationTriptych } from '../../../components/IllustrationTriptych';
import { StatusMessage } from '../../../components/StatusMessage';

export function EmptyLibrary({ children }) {
  return (
    <StatusMessage
      illustration={
        <View style={styles.frame}>
          <IllustrationTriptych style={styles.illustration} />
        </View>
      }
      title="No studies yet"
      detail="Bring in a reference photo or a master painting to see its values, color and composition."
    >
      {children}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420 },
  illustration: { aspectRatio: 2.1 },
});

// A sentence for each way in which the second picture differs from the first.
import { StyleSheet, View } from 'react-native';
import { describeDifferences } from '../../../analysis/describeDifferences';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../constants/theme';

const TOPIC_ICONS = {
  lightness: 'sunny-outline',
  contrast: 'contrast-outline',
  temperature: 'thermometer-outline',
  saturation: 'water-outline',
};

export function DifferencesCard({ sides: [firstSide, secondSide] }) {
  return (
    <Card title="Differences">
      {describeDifferences(firstSide.analysis, secondSide.analysis).map(({ topic, sentence }) => (
        <View key={topic} style={styles.row}>
          <Icon name={TOPIC_ICONS[topic]} size={20} />
          <AppText style={styles.sentence}>{sentence}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sentence: { flex: 1 },
});

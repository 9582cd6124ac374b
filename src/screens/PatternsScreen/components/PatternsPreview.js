// Says what the charts will show once the library has enough studies.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MIN_PATTERN_STUDY_COUNT } from '../../../analysis/patterns/findPatterns';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StatusMessage } from '../../../components/StatusMessage';
import { spacing } from '../../../constants/theme';
import { PATTERN_TOPICS } from '../constants';

export function PatternsPreview({ studyCount, areGuidesLocked }) {
  const navigation = useNavigation();
  const missingCount = MIN_PATTERN_STUDY_COUNT - studyCount;
  return (
    <StatusMessage
      icon="stats-chart-outline"
      title={`${missingCount} ${missingCount === 1 ? 'study' : 'studies'} to go`}
      detail={`Once you have ${MIN_PATTERN_STUDY_COUNT} studies, you will see what they have in common.`}
    >
      <Card style={styles.card}>
        {Object.entries(PATTERN_TOPICS).map(([topic, { title, icon, preview }]) => (
          <ListRow
            key={topic}
            icon={icon}
            label={topic === 'guide' && areGuidesLocked ? `${title} (Premium)` : title}
            detail={preview}
          />
        ))}
      </Card>
      <Button label="Back to your studies" onPress={navigation.goBack} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.sm, paddingVertical: spacing.sm },
});

// One topic's sentence and chart. Each entry opens the list of its studies.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  describeTopic,
  formatStudyCount,
  getEntryLabel,
} from '../../../analysis/patterns/describePatterns';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { PATTERN_TOPICS } from '../constants';
import { EntryRow } from './EntryRow';
import { TemperatureBalance } from './TemperatureBalance';
import { ValueKeyChart } from './ValueKeyChart';

/**
 * @param topic a key of `PATTERN_TOPICS`
 * @param patterns the result of `findPatterns`
 */
export function TopicCard({ topic, patterns }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const entries = patterns.entriesByTopic[topic].map(({ id, studies }) => {
    const label = getEntryLabel(topic, id);
    return {
      id,
      label,
      studies,
      fraction: studies.length / patterns.studyCount,
      touchableProps: {
        'aria-label': `${label}, ${formatStudyCount(studies.length)}`,
        disabled: studies.length === 0,
        onPress: () => navigation.navigate('PatternStudies', { topic, entryId: id }),
      },
    };
  });

  return (
    <Card title={PATTERN_TOPICS[topic].title}>
      <AppText isSecondary style={styles.sentence}>
        {describeTopic(topic, patterns)}
      </AppText>
      {topic === 'temperature' && (
        <TemperatureBalance fractions={patterns.meanTemperatureFractions} />
      )}
      {topic === 'valueKey' && !hasLargeText ? (
        <ValueKeyChart entries={entries} />
      ) : (
        <View style={styles.rows}>
          {entries
            .filter((entry) => entry.studies.length > 0)
            .map((entry) => (
              <EntryRow key={entry.id} topic={topic} entry={entry} />
            ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { marginTop: -spacing.sm },
  rows: { marginBottom: -spacing.xs },
});

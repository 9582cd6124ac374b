// The studies behind one entry of the Patterns screen. Its route params are `{ topic, entryId }`.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { formatStudyCount, getEntryLabel } from '../analysis/patterns/describePatterns';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { StatusMessage } from '../components/StatusMessage';
import { StudyGrid } from '../components/StudyGrid';
import { spacing } from '../constants/theme';
import { usePatterns } from '../hooks/usePatterns';

export default function PatternStudiesScreen({ navigation, route }) {
  const { topic, entryId } = route.params;
  const entry = usePatterns()?.entriesByTopic[topic].find(({ id }) => id === entryId);
  const studies = entry?.studies ?? [];
  const openStudy = useCallback(
    (study) => navigation.navigate('Study', { studyId: study.id }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader title={getEntryLabel(topic, entryId)} />
      {studies.length > 0 ? (
        <>
          <AppText variant="note" isSecondary isCompact style={styles.count}>
            {formatStudyCount(studies.length)}
          </AppText>
          <StudyGrid studies={studies} onPressStudy={openStudy} />
        </>
      ) : (
        <StatusMessage
          icon="stats-chart-outline"
          title="No longer a pattern"
          detail="Your library has changed since you opened this list."
        >
          <Button variant="secondary" label="Back to Patterns" onPress={navigation.goBack} />
        </StatusMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: -spacing.sm, marginBottom: spacing.sm, textAlign: 'center' },
});

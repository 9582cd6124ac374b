// Charts of what recurs across a painter's studies.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_PATTERN_STUDY_COUNT } from '../../analysis/patterns/findPatterns';
import { LoadingMessage } from '../../components/LoadingMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { MAX_CONTENT_WIDTH, spacing, WIDE_WINDOW_WIDTH } from '../../constants/theme';
import { useIsPremium } from '../../hooks/useIsPremium';
import { usePatterns } from '../../hooks/usePatterns';
import { isModeLocked } from '../../studies/tierRules';
import { LockedGuidesCard } from './components/LockedGuidesCard';
import { PatternsPreview } from './components/PatternsPreview';
import { TopicCard } from './components/TopicCard';

export default function PatternsScreen() {
  const patterns = usePatterns();
  return (
    <Screen>
      <ScreenHeader title="Patterns" />
      <PatternsContent patterns={patterns} />
    </Screen>
  );
}

function PatternsContent({ patterns }) {
  const areGuidesLocked = isModeLocked('composition', useIsPremium());
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;

  if (!patterns) return <LoadingMessage label="Reading your studies…" />;
  if (patterns.studyCount < MIN_PATTERN_STUDY_COUNT) {
    return <PatternsPreview studyCount={patterns.studyCount} areGuidesLocked={areGuidesLocked} />;
  }

  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <ScrollContent contentContainerStyle={isWide && styles.wideContent}>
      <View style={columnStyle}>
        <TopicCard topic="valueKey" patterns={patterns} />
        <TopicCard topic="temperature" patterns={patterns} />
        <TopicCard topic="harmony" patterns={patterns} />
      </View>
      <View style={columnStyle}>
        <TopicCard topic="pigment" patterns={patterns} />
        {areGuidesLocked ? <LockedGuidesCard /> : <TopicCard topic="guide" patterns={patterns} />}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: 2 * MAX_CONTENT_WIDTH, flexDirection: 'row' },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});

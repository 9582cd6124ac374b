// A short illustrated lesson on each mode, harmony and guide. `route.params.entryId` opens one.
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../constants/theme';
import { LEARN_SECTIONS } from '../../content/learn';
import { LessonCard } from './components/LessonCard';
import { useOpenEntry } from './useOpenEntry';

export default function LearnScreen({ route }) {
  const { openEntryId, toggleEntry, scrollViewRef, handleOpenLayout } = useOpenEntry(
    route.params?.entryId,
  );

  return (
    <Screen>
      <ScreenHeader title="Learn" />
      <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        {LEARN_SECTIONS.map(({ title, introduction, entries }) => (
          <Fragment key={title}>
            <View style={styles.sectionHeader}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              <AppText isSecondary>{introduction}</AppText>
            </View>
            {entries.map((entry) => (
              <LessonCard
                key={entry.id}
                entry={entry}
                isOpen={entry.id === openEntryId}
                onToggle={() => toggleEntry(entry.id)}
                onOpenLayout={handleOpenLayout}
              />
            ))}
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  sectionHeader: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});

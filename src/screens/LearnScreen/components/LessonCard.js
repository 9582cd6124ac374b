// One entry: a row that expands into its illustration, explanation and exercise.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IllustrationThumbnail } from '../../../components/IllustrationThumbnail';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { Lesson } from './Lesson';

/**
 * @param entry an entry of `LEARN_SECTIONS`
 * @param onOpenLayout receives each layout event while `isOpen`
 */
export function LessonCard({ entry, isOpen, onToggle, onOpenLayout }) {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      testID={`lesson-${entry.id}`}
      onLayout={(event) => isOpen && onOpenLayout(event)}
      style={styles.card}
    >
      <Touchable
        aria-label={entry.title}
        aria-expanded={isOpen}
        accessibilityHint={entry.summary}
        onPress={onToggle}
        style={styles.row}
      >
        {!hasLargeText && <IllustrationThumbnail entryId={entry.id} style={styles.thumbnail} />}
        <View style={styles.texts}>
          <AppText variant="cardTitle">{entry.title}</AppText>
          <AppText variant="note" isSecondary>
            {entry.summary}
          </AppText>
        </View>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={colors.secondaryText}
        />
      </Touchable>
      {isOpen && <Lesson entry={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 64, height: 48, borderRadius: 10 },
  texts: { flex: 1 },
});

// A virtualized masonry grid of study cards.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { StudyCard } from './StudyCard';

const CARD_GAP = 10;
const MIN_TABLET_CARD_WIDTH = 200;
const MIN_LARGE_TEXT_CARD_WIDTH = 260;
// A new study enters at the top and has to show, so the list does not anchor to a visible card.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * @param studies summaries from `store.studies$`
 * @param selectedIds turns the cards into checkboxes
 * @param bottomClearance points kept free for floating buttons
 * @param onPressStudy, onLongPressStudy receive the summary
 */
export function StudyGrid({
  studies,
  selectedIds,
  bottomClearance = spacing.lg,
  onPressStudy,
  onLongPressStudy,
  ...listProps
}) {
  const { width } = useWindowDimensions();
  const columnCount = useHasLargeText()
    ? Math.max(1, Math.floor(width / MIN_LARGE_TEXT_CARD_WIDTH))
    : Math.max(2, Math.floor(width / MIN_TABLET_CARD_WIDTH));
  const paddingBottom = useSafeAreaInsets().bottom + bottomClearance;
  return (
    <FlashList
      masonry
      numColumns={columnCount}
      data={studies}
      keyExtractor={(study) => study.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.md - CARD_GAP / 2, paddingBottom }}
      renderItem={({ item: study }) => (
        <View style={styles.cell}>
          <StudyCard
            study={study}
            isSelected={selectedIds?.includes(study.id)}
            onPress={onPressStudy}
            onLongPress={onLongPressStudy}
          />
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: CARD_GAP / 2 } });

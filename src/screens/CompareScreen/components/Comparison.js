// Lays out two opened studies: the stage, the mode bar, and the cards in one or two columns.
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ModeBar } from '../../../components/ModeBar';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors, MAX_CONTENT_WIDTH, spacing, WIDE_WINDOW_WIDTH } from '../../../constants/theme';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { createSides } from '../createSides';
import { CompareStage } from './CompareStage';
import { DifferencesCard } from './DifferencesCard';
import { HarmoniesCard } from './HarmoniesCard';
import { ModeReadingsCard } from './ModeReadingsCard';
import { PalettesCard } from './PalettesCard';

const LAYOUT_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'wipe', label: 'Wipe' },
];

/**
 * @param options `{ layout: 'sideBySide' | 'wipe', hasSameThresholds }`
 * @param onReplaceStudy receives 0 or 1
 */
export function Comparison({
  firstStudy,
  secondStudy,
  viewSettings,
  options: { layout, hasSameThresholds },
  onChangeViewSettings,
  onChangeOptions,
  onReplaceStudy,
}) {
  const isPremium = useIsPremium();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const sides = useMemo(
    () => createSides([firstStudy, secondStudy], { viewSettings, hasSameThresholds, isPremium }),
    [firstStudy, secondStudy, viewSettings, hasSameThresholds, isPremium],
  );
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  const differencesCard = <DifferencesCard sides={sides} />;
  const palettesCard = <PalettesCard sides={sides} />;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Layout"
        options={LAYOUT_OPTIONS}
        columnCount={LAYOUT_OPTIONS.length}
        value={layout}
        onChange={(value) => onChangeOptions({ layout: value })}
        style={styles.layoutControl}
      />
      <CompareStage sides={sides} isWipe={layout === 'wipe'} onReplaceStudy={onReplaceStudy} />
      <ModeBar
        openedStudy={firstStudy}
        selectedMode={viewSettings.mode}
        onSelect={(mode) => onChangeViewSettings({ mode })}
        style={styles.modeBar}
      />
      <View style={[styles.cards, isWide && styles.wideCards]}>
        <View style={columnStyle}>
          <ModeReadingsCard
            sides={sides}
            viewSettings={viewSettings}
            hasSameThresholds={hasSameThresholds}
            onChangeViewSettings={onChangeViewSettings}
            onChangeSameThresholds={(isOn) => onChangeOptions({ hasSameThresholds: isOn })}
          />
          {isWide ? palettesCard : differencesCard}
        </View>
        <View style={columnStyle}>
          {isWide ? differencesCard : palettesCard}
          <HarmoniesCard sides={sides} />
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', gap: spacing.sm, paddingHorizontal: 0, paddingTop: 0 },
  layoutControl: { width: 280, alignSelf: 'center', backgroundColor: colors.card },
  modeBar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  cards: { gap: spacing.md, paddingHorizontal: spacing.md },
  wideCards: { flexDirection: 'row' },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});

// Arranges the stage and the cards: stacked on a phone, side by side on a tablet.
import { useObserveEffect, useSelector } from '@legendapp/state/react';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModeBar } from '../../../components/ModeBar';
import { spacing, WIDE_WINDOW_WIDTH } from '../../../constants/theme';
import { CompositionPanel } from './CompositionPanel';
import { ContrastPanel } from './ContrastPanel';
import { HarmonyCard } from './HarmonyCard';
import { OriginalPanel } from './OriginalPanel';
import { PaletteSection } from './PaletteSection';
import { SaturationPanel } from './SaturationPanel';
import { Stage } from './Stage';
import { TemperaturePanel } from './TemperaturePanel';
import { ValuesPanel } from './ValuesPanel';

const STAGE_HEIGHT_FRACTION = 0.46;
const SIDE_PANE_WIDTH = 392;

const PANELS = {
  original: OriginalPanel,
  values: ValuesPanel,
  temperature: TemperaturePanel,
  saturation: SaturationPanel,
  composition: CompositionPanel,
  contrast: ContrastPanel,
};

export function StudyBody({ studyState, onOpenEasel }) {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const isWide = width >= WIDE_WINDOW_WIDTH;

  useObserveEffect(studyState.viewSettings$.highlight, ({ value: highlight }) => {
    if (highlight && !isWide) scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
  });

  const stage = (
    <Stage
      studyState={studyState}
      onOpenEasel={onOpenEasel}
      style={isWide ? styles.fill : { height: Math.round(height * STAGE_HEIGHT_FRACTION) }}
    />
  );

  return (
    <View style={styles.panes}>
      {isWide && stage}
      <View style={isWide ? styles.sidePane : styles.fill}>
        <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom }}>
          {!isWide && stage}
          <ModeControls studyState={studyState} />
          <View style={styles.cards}>
            <PaletteSection studyState={studyState} />
            <HarmonyCard analysis={studyState.analysis} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

function ModeControls({ studyState }) {
  const mode = useSelector(studyState.viewSettings$.mode);
  const Panel = PANELS[mode];
  return (
    <>
      <ModeBar
        openedStudy={studyState.openedStudy}
        selectedMode={mode}
        onSelect={(selectedMode) => studyState.changeSettings({ mode: selectedMode })}
        style={styles.modeBar}
      />
      <View style={styles.cards}>
        <Panel studyState={studyState} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidePane: { width: SIDE_PANE_WIDTH },
  modeBar: { marginVertical: spacing.sm },
  cards: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

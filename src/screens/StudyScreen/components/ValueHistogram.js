// The picture's L* histogram, dark to light, with a draggable handle on each threshold.
import { useSelector } from '@legendapp/state/react';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHistogramBars } from '../../../analysis/values';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { HorizontalDragArea } from '../../../components/HorizontalDragArea';
import { Icon } from '../../../components/Icon';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { formatControlLabel } from '../../../content/formatText';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { requiresPremium } from '../../../studies/tierRules';
import { findNearestThresholdIndex, moveThreshold } from '../moveThreshold';

const BAR_COUNT = 50;
const KNOB_SIZE = 18;
const SCREEN_READER_STEP = 2;

export function ValueHistogram({ studyState, hasThresholds }) {
  const { analysis, view$, previewThresholds, saveThresholds, openPaywall } = studyState;
  const viewThresholds = useSelector(view$.thresholds);
  const thresholds = hasThresholds ? viewThresholds : [];
  const isLocked = !useIsPremium() && requiresPremium({ customThresholds: thresholds });
  // While dragging: which threshold, and where it and the finger started.
  const dragRef = useRef(null);

  function startDrag(fraction) {
    if (thresholds.length === 0) return;
    if (isLocked) return openPaywall();
    const index = findNearestThresholdIndex(thresholds, fraction * 100);
    dragRef.current = { index, startFraction: fraction, startLightness: thresholds[index] };
  }

  function continueDrag(fraction) {
    const drag = dragRef.current;
    if (!drag || (!drag.hasMoved && fraction === drag.startFraction)) return;
    drag.hasMoved = true;
    const lightness = drag.startLightness + (fraction - drag.startFraction) * 100;
    previewThresholds(moveThreshold(view$.thresholds.peek(), drag.index, lightness));
  }

  function endDrag() {
    if (dragRef.current?.hasMoved) saveThresholds();
    dragRef.current = null;
  }

  function stepThreshold(index, direction) {
    if (isLocked) return openPaywall();
    const lightness = thresholds[index] + direction * SCREEN_READER_STEP;
    previewThresholds(moveThreshold(thresholds, index, lightness));
    saveThresholds();
  }

  return (
    <HorizontalDragArea
      gestureId="Thresholds"
      testID="value-histogram"
      onDragStart={startDrag}
      onDrag={continueDrag}
      onDragEnd={endDrag}
      style={styles.histogram}
    >
      <HistogramBars histogram={analysis.lightnessHistogram} />
      {thresholds.map((threshold, index) => (
        <View
          key={index}
          style={[styles.handle, { left: `${threshold}%` }]}
          {...getAdjustableProps({
            label: formatControlLabel(`Threshold ${index + 1}`, isLocked),
            percentage: threshold,
            onStep: (direction) => stepThreshold(index, direction),
          })}
        >
          <View style={styles.knob}>{isLocked && <Icon name="lock-closed" size={9} />}</View>
          <View style={styles.stem} />
        </View>
      ))}
    </HorizontalDragArea>
  );
}

const HistogramBars = memo(function HistogramBars({ histogram }) {
  const fractions = getHistogramBars(histogram, BAR_COUNT);
  const largestFraction = Math.max(...fractions);
  return (
    <View aria-hidden style={styles.bars}>
      {fractions.map((fraction, index) => (
        <View
          key={index}
          // The square root keeps small but important lights visible beside a large dark mass.
          style={[styles.bar, { height: `${100 * Math.sqrt(fraction / largestFraction)}%` }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  histogram: { height: 48 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5, paddingTop: 4 },
  bar: { flex: 1, minHeight: 1.5, borderRadius: 1.5, backgroundColor: colors.chartNeutral },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  stem: { flex: 1, width: 2, backgroundColor: colors.text },
});

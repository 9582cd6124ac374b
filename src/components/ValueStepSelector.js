// Chooses the number of value steps. It scrolls where its touch targets would not fit.
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_VALUE_STEPS, MIN_VALUE_STEPS, NOTAN_VALUE_STEPS } from '../constants/limits';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { useIsPremium } from '../hooks/useIsPremium';
import { requiresPremium } from '../studies/tierRules';
import { SegmentedControl } from './SegmentedControl';

const STEP_COUNTS = Array.from(
  { length: MAX_VALUE_STEPS - MIN_VALUE_STEPS + 1 },
  (_, index) => MIN_VALUE_STEPS + index,
);

/** @param onChange is also called for a locked step count */
export function ValueStepSelector({ valueSteps, onChange }) {
  const isPremium = useIsPremium();
  const options = STEP_COUNTS.map((stepCount) => ({
    value: stepCount,
    label: String(stepCount),
    spokenLabel: stepCount === NOTAN_VALUE_STEPS ? '2 steps, notan' : `${stepCount} steps`,
    isLocked: !isPremium && requiresPremium({ valueSteps: stepCount }),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.track}
    >
      <SegmentedControl
        label="Value steps"
        options={options}
        columnCount={options.length}
        value={valueSteps}
        onChange={onChange}
        style={styles.track}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that all eight targets fit on a 390 pt phone.
  scroller: { flexGrow: 0, marginHorizontal: -9, borderRadius: MIN_TOUCH_SIZE / 2 },
  track: { flexGrow: 1, width: STEP_COUNTS.length * MIN_TOUCH_SIZE },
});

// Chooses the number of value steps. It takes two rows where its touch targets do not fit in one.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const [width, setWidth] = useState(Infinity);
  const rowCount = width < STEP_COUNTS.length * MIN_TOUCH_SIZE ? 2 : 1;
  const options = STEP_COUNTS.map((stepCount) => ({
    value: stepCount,
    label: String(stepCount),
    spokenLabel: stepCount === NOTAN_VALUE_STEPS ? '2 steps, notan' : `${stepCount} steps`,
    isLocked: !isPremium && requiresPremium({ valueSteps: stepCount }),
  }));
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SegmentedControl
        label="Value steps"
        options={options}
        columnCount={options.length / rowCount}
        value={valueSteps}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that all eight targets fit on a 390 pt phone.
  container: { marginHorizontal: -9 },
});

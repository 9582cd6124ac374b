// The props that let a screen reader step a value up and down.

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * @param percentage the current value, from 0 to 100
 * @param onStep receives 1 or -1
 */
export function getAdjustableProps({ label, percentage, onStep }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percentage),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

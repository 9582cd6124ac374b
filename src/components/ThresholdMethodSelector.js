// Chooses how value thresholds are found.
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'equalAreas', label: 'Equal areas' },
  { value: 'natural', label: 'Natural' },
];

export function ThresholdMethodSelector({ thresholdMethod, onChange }) {
  return (
    <SegmentedControl
      label="Thresholds"
      options={OPTIONS}
      value={thresholdMethod}
      onChange={onChange}
    />
  );
}

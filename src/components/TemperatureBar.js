// The warm, neutral and cool percentages of a picture, as a bar with its legend.
import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';
import { ProportionBar } from './ProportionBar';
import { ShareLegend } from './ShareLegend';

/** In the order of `getTemperatureShares`. */
export const TEMPERATURE_COLORS = [colors.warm, colors.chartNeutral, colors.cool];

/** @param shares the result of `getTemperatureShares` */
export function TemperatureBar({ shares }) {
  const segments = shares.map(({ percentage }, index) => ({
    hex: TEMPERATURE_COLORS[index],
    weight: percentage,
  }));
  return (
    <>
      <ProportionBar segments={segments} style={styles.bar} />
      <ShareLegend shares={shares} />
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 12, gap: 2, borderRadius: radii.round } });

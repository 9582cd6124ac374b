// Three percentages with their names, spread under a bar.
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from '../constants/theme';

/** @param shares `[{ name, percentage }]` */
export function ShareLegend({ shares }) {
  return (
    <View style={styles.legend}>
      {shares.map(({ name, percentage }) => (
        <AppText key={name} variant="note" isSecondary>
          <AppText variant="label">{percentage}%</AppText> {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

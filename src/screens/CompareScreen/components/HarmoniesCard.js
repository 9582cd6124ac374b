// Both harmonies, each with its wheel.
import { StyleSheet, View } from 'react-native';
import { describeHarmony } from '../../../analysis/describeHarmony';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HarmonyWheel } from '../../../components/HarmonyWheel';
import { spacing } from '../../../constants/theme';
import { formatPercentage } from '../../../content/formatText';
import { SideColumns } from './SideColumns';

// Two wheels and their gap fit a card on a 320-point screen.
const WHEEL_DIAMETER = 120;

function HarmonyReading({ side: { analysis } }) {
  const { title, sentence } = describeHarmony(analysis);
  return (
    <>
      <HarmonyWheel analysis={analysis} size={WHEEL_DIAMETER} />
      <View accessible style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="note" isSecondary>
          {formatPercentage(analysis.harmonyFit)} fit
        </AppText>
        <AppText variant="note">{sentence}</AppText>
      </View>
    </>
  );
}

export function HarmoniesCard({ sides }) {
  return (
    <Card title="Harmonies">
      <SideColumns sides={sides} Reading={HarmonyReading} />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs / 2 } });

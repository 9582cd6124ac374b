// Stands where the guide chart would be on the free tier, and reveals none of it.
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { usePaywall } from '../../../hooks/usePaywall';
import { PATTERN_TOPICS } from '../constants';

export function LockedGuidesCard() {
  const openPaywall = usePaywall();
  return (
    <Card title={PATTERN_TOPICS.guide.title}>
      <AppText isSecondary style={styles.sentence}>
        See whether you keep choosing thirds, triangles, leading lines or another structure.
      </AppText>
      <Button
        variant="secondary"
        icon="lock-closed"
        label="Unlock with Premium"
        onPress={() => openPaywall()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sentence: { marginTop: -spacing.sm } });

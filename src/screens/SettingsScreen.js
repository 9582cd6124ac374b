// Premium status, Restore purchase, privacy, storage and credits.
import { useSelector } from '@legendapp/state/react';
import Constants from 'expo-constants';
import { Children, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ErrorNotice } from '../components/ErrorNotice';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollContent } from '../components/ScrollContent';
import { colors, spacing } from '../constants/theme';
import { CREDITS } from '../content/credits';
import { useIsPremium } from '../hooks/useIsPremium';
import { usePaywall } from '../hooks/usePaywall';
import { useRestorePurchase } from '../hooks/useRestorePurchase';
import { useStore } from '../hooks/useStore';
import { getStudyLimit } from '../studies/tierRules';

function formatByteCount(byteCount) {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.round(byteCount / 1e3)} KB`;
}

export default function SettingsScreen() {
  const store = useStore();
  const isPremium = useIsPremium();
  const studyCount = useSelector(store.studyCount$);
  const studyLimit = getStudyLimit(isPremium);
  const openPaywall = usePaywall();
  const { restorePurchase, isRestoring, failure } = useRestorePurchase();
  const [byteCount, setByteCount] = useState(null);

  useEffect(() => {
    store.getStorageByteCount().then(setByteCount);
  }, [store]);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <SettingsSection title="Premium">
          {isPremium ? (
            <ListRow icon="checkmark-circle" label="Premium" value="Unlocked" />
          ) : (
            <ListRow
              icon="lock-open-outline"
              label="Go Premium"
              detail="You are on the free version."
              hasChevron
              onPress={() => openPaywall()}
            />
          )}
          <ListRow
            icon="refresh"
            label="Restore purchase"
            value={isRestoring ? 'Checking…' : undefined}
            onPress={restorePurchase}
          />
        </SettingsSection>
        {failure && <ErrorNotice {...failure} />}

        <SettingsSection title="Privacy">
          <ListRow
            icon="shield-checkmark-outline"
            label="Your pictures stay here"
            detail="Underpaint stores no images off this device. Every analysis runs on it, and nothing is uploaded."
          />
          <ListRow
            icon="cloud-offline-outline"
            label="Not in cloud backups"
            detail="Studies are left out of backups, so they will not move to a new phone. Export the ones you want to keep."
          />
        </SettingsSection>

        <SettingsSection title="Storage">
          <ListRow
            icon="albums-outline"
            label="Studies"
            value={studyLimit === null ? `${studyCount}` : `${studyCount} of ${studyLimit}`}
          />
          <ListRow
            icon="server-outline"
            label="Storage used"
            value={byteCount === null ? '…' : formatByteCount(byteCount)}
          />
        </SettingsSection>

        <SettingsSection title="About">
          <ListRow
            icon="information-circle-outline"
            label="Version"
            value={Constants.expoConfig?.version}
          />
          {CREDITS.map(({ icon, title, detail }) => (
            <ListRow key={title} icon={icon} label={title} detail={detail} />
          ))}
        </SettingsSection>
      </ScrollContent>
    </Screen>
  );
}

function SettingsSection({ title, children }) {
  return (
    <View>
      <AppText role="heading" variant="label" isSecondary style={styles.sectionTitle}>
        {title}
      </AppText>
      <Card style={styles.rows}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.dividedRow]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  rows: { gap: 0, paddingVertical: 2 },
  row: { paddingVertical: 2 },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.strongBorder },
});

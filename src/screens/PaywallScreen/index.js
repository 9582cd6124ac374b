// Lists what Premium adds, and sells it. The screen closes as soon as Premium is unlocked.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IllustrationTriptych } from '../../components/IllustrationTriptych';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, spacing } from '../../constants/theme';
import { getErrorMessage } from '../../content/errorMessages';
import { PREMIUM_FEATURES } from '../../content/premiumFeatures';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { useStore } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { FeatureRow } from './components/FeatureRow';
import { StudyTriptych } from './components/StudyTriptych';

const PENDING_MESSAGE =
  'Waiting for the store. You can close this page; Premium unlocks when the store answers.';

export default function PaywallScreen({ navigation, route }) {
  const { studyId } = route.params;
  const store = useStore();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const [price, setPrice] = useState(null);
  const restore = useRestorePurchase();
  const purchase = useAsyncAction(async () => {
    try {
      await store.purchasePremium();
      showToast('Premium unlocked');
    } catch (error) {
      // The store can grant Premium, which closes this screen, although saving it has failed.
      if (!store.isPremium$.peek()) throw error;
      showToast(getErrorMessage(error).title);
    }
  });
  // Only the latest attempt's failure shows.
  const [lastAttempt, setLastAttempt] = useState(null);
  const purchaseFailure = purchase.error && getErrorMessage(purchase.error);
  const failure = lastAttempt === 'restore' ? restore.failure : purchaseFailure;

  useEffect(() => {
    store.getPrice().then(setPrice);
  }, [store]);

  useEffect(() => {
    if (isPremium && navigation.isFocused()) navigation.goBack();
  }, [isPremium, navigation]);

  useAnnouncement(purchase.isPending && PENDING_MESSAGE);

  function startPurchase() {
    setLastAttempt('purchase');
    purchase.runAction();
  }

  function startRestore() {
    setLastAttempt('restore');
    restore.restorePurchase();
  }

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader isModal>
        <Button
          label="Restore purchase"
          variant="plain"
          isBusy={restore.isRestoring}
          onPress={startRestore}
        />
      </ScreenHeader>
      <ScrollContent contentContainerStyle={[styles.column, styles.content]}>
        {studyId ? (
          <StudyTriptych studyId={studyId} style={styles.triptych} />
        ) : (
          <IllustrationTriptych style={styles.triptych} />
        )}
        <View style={styles.headings}>
          <AppText role="heading" variant="display">
            See the whole structure
          </AppText>
          <AppText isSecondary>One purchase, yours for good. No subscription.</AppText>
        </View>
        {PREMIUM_FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} />
        ))}
      </ScrollContent>
      <View style={[styles.column, styles.footer, { paddingBottom }]}>
        {failure && <ErrorNotice {...failure} />}
        {purchase.isPending && (
          <AppText variant="note" isSecondary isCompact style={styles.note}>
            {PENDING_MESSAGE}
          </AppText>
        )}
        <Button
          label={price ? `Unlock for ${price}` : 'Unlock Premium'}
          isBusy={purchase.isPending}
          onPress={startPurchase}
          style={styles.purchaseButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  triptych: { width: '100%', aspectRatio: 2.1 },
  headings: { gap: spacing.xs, marginTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
  note: { textAlign: 'center' },
  purchaseButton: { minHeight: 52 },
});

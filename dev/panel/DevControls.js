// Switches the fake billing and loads the sample studies.
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ErrorNotice } from '../../src/components/ErrorNotice';
import { IconButton } from '../../src/components/IconButton';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { SwitchRow } from '../../src/components/SwitchRow';
import { colors, radii, spacing } from '../../src/constants/theme';
import { getErrorMessage } from '../../src/content/errorMessages';
import { capitalizeText } from '../../src/content/formatText';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { BILLING_BEHAVIORS } from '../fakeBilling';
import { loadSampleStudies } from '../samples/loadSampleStudies';

const BEHAVIOR_OPTIONS = BILLING_BEHAVIORS.map((behavior) => ({
  value: behavior,
  label: capitalizeText(behavior),
}));

export function DevControls({ store, billing, onClose, onHide }) {
  // `billing` is not observable, so each change of it needs a render.
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const loading = useAsyncAction(async () => {
    await loadSampleStudies(store);
    onClose();
  });

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section">
          Developer tools
        </AppText>
        <IconButton icon="close" label="Close developer tools" onPress={onClose} />
      </View>
      <AppText variant="rowTitle">Fake store</AppText>
      <SegmentedControl
        label="Fake store behavior"
        options={BEHAVIOR_OPTIONS}
        columnCount={BEHAVIOR_OPTIONS.length}
        value={billing.getBehavior()}
        onChange={(behavior) => {
          billing.setBehavior(behavior);
          forceRender();
        }}
      />
      <SwitchRow
        label="Premium is owned"
        detail="Restore purchase then unlocks it."
        isOn={billing.getOwned()}
        onChange={(isOwned) => {
          billing.setOwned(isOwned);
          forceRender();
        }}
      />
      {loading.error && <ErrorNotice {...getErrorMessage(loading.error)} />}
      <Button label="Load sample studies" isBusy={loading.isPending} onPress={loading.runAction} />
      <Button label="Hide until reload" variant="secondary" onPress={onHide} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

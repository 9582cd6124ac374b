// Previews an export, then saves it to the photo library or shares it.
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ModeBar } from '../../../components/ModeBar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { SwitchRow } from '../../../components/SwitchRow';
import { ToggleChip } from '../../../components/ToggleChip';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { getErrorMessage } from '../../../content/errorMessages';
import { useBlockingAction } from '../../../hooks/useBlockingAction';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { useStore } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { drawExport } from '../../../rendering/exportLayouts';
import { fitRect } from '../../../rendering/fitRect';
import { exportStudy, planExport } from '../../../studies/exportStudy';
import { isModeLocked } from '../../../studies/tierRules';
import { panelStyles } from '../styles';

const PREVIEW_HEIGHT_FRACTION = 0.27;

const KIND_OPTIONS = [
  { value: 'view', label: 'One view' },
  { value: 'sheet', label: 'Study sheet' },
];

export function ExportSheet({ name, studyState, onClose }) {
  const store = useStore();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const { viewSettings$, openPaywall } = studyState;
  const [kind, setKind] = useState('view');
  const [mode, setMode] = useState(() => viewSettings$.peek().mode);
  const [hasPaletteStrip, setHasPaletteStrip] = useState(true);
  const [destination, setDestination] = useState(null);

  const { openedStudy, options, plan } = useMemo(() => {
    const { openedStudy } = studyState;
    const namedStudy = { ...openedStudy, study: { ...openedStudy.study, name } };
    const viewSettings = { ...viewSettings$.peek(), mode, highlight: null };
    const options = { kind, viewSettings, hasPaletteStrip, isPremium };
    return { openedStudy: namedStudy, options, plan: planExport(namedStudy, options) };
  }, [studyState, viewSettings$, name, kind, mode, hasPaletteStrip, isPremium]);

  const drawPreview = useCallback(
    (canvas, size) =>
      drawExport(store.renderer, canvas, { ...plan.drawOptions, rect: fitRect(plan, size) }),
    [store, plan],
  );

  const { runAction, isPending, error } = useBlockingAction(async (chosenDestination) => {
    await exportStudy(store, openedStudy, { ...options, destination: chosenDestination });
    // The share sheet also resolves when it is cancelled, so only a save is confirmed.
    if (chosenDestination === 'photoLibrary') {
      showToast('Saved to your photos');
      onClose();
    }
  });

  function startExport(chosenDestination) {
    if (!isPending) setDestination(chosenDestination);
    runAction(chosenDestination);
  }

  function selectMode(selectedMode) {
    if (isModeLocked(selectedMode, isPremium)) openPaywall(() => setMode(selectedMode));
    else setMode(selectedMode);
  }

  return (
    <Sheet title="Export" onClose={onClose}>
      <SegmentedControl
        label="Layout"
        options={KIND_OPTIONS}
        columnCount={KIND_OPTIONS.length}
        value={kind}
        onChange={setKind}
      />
      <View style={[styles.preview, { height: previewHeight * (kind === 'view' ? 1 : 1.5) }]}>
        <SkiaDrawing
          testID="export-preview"
          accessibilityLabel="Preview of the export"
          draw={drawPreview}
          style={panelStyles.fill}
        />
      </View>
      {kind === 'view' && (
        <ModeBar
          openedStudy={openedStudy}
          selectedMode={mode}
          onSelect={selectMode}
          style={styles.modeBar}
        />
      )}
      <View>
        {kind === 'view' && (
          <SwitchRow label="Palette strip" isOn={hasPaletteStrip} onChange={setHasPaletteStrip} />
        )}
        <View style={[panelStyles.wrappingRow, styles.sizeRow]}>
          <AppText variant="rowTitle" style={styles.size}>
            {plan.width} × {plan.height} px
          </AppText>
          {!isPremium && (
            <ToggleChip label="Full size" isLocked isOn={false} onChange={() => openPaywall()} />
          )}
        </View>
      </View>
      {error && <ErrorNotice {...getErrorMessage(error)} />}
      {error?.code === 'savePermissionDenied' && (
        <Button
          label="Open Settings"
          variant="secondary"
          onPress={() => store.services.openSettings()}
        />
      )}
      <ButtonRow>
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          isBusy={isPending && destination === 'share'}
          onPress={() => startExport('share')}
        />
        <Button
          label="Save to photos"
          isBusy={isPending && destination === 'photoLibrary'}
          onPress={() => startExport('photoLibrary')}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.stage },
  modeBar: { marginHorizontal: -20, marginBottom: -spacing.sm },
  sizeRow: { minHeight: MIN_TOUCH_SIZE },
  size: { flexGrow: 1 },
});

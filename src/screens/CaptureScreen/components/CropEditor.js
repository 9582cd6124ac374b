// The dark crop step: the picture with its frame, the ratios, and the button that analyses it.
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import {
  colors,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../constants/theme';
import {
  createCropState,
  FREE_RATIO,
  getCrop,
  hasOrientation,
  rotatePicture,
  selectRatio,
  toggleOrientation,
} from '../cropState';
import { CropStage } from './CropStage';
import { RatioPicker } from './RatioPicker';

/**
 * @param preview `{ uri, width, height }` from `createCropPreview`
 * @param onConfirm receives the crop, or null for the whole picture
 */
export function CropEditor({ preview, onConfirm }) {
  const navigation = useNavigation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const [state, setState] = useState(() => createCropState(preview));
  const crop = getCrop(state);

  // The iOS back swipe would take a drag of the frame's left edge.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <Screen backgroundColor={colors.darkBackground}>
      <StatusBar style="light" />
      <ScreenHeader title="Crop" isModal color={colors.inverseText}>
        <Touchable
          aria-label="Reset"
          disabled={!crop && state.ratio === FREE_RATIO}
          onPress={() => setState(createCropState(preview))}
          style={styles.resetButton}
        >
          <AppText variant="rowTitle" isCompact color={colors.inverseText}>
            Reset
          </AppText>
        </Touchable>
      </ScreenHeader>
      <CropStage
        uri={preview.uri}
        imageSize={state.imageSize}
        quarterTurns={state.quarterTurns}
        rect={state.rect}
        isRatioLocked={state.ratio !== FREE_RATIO}
        onChange={(rect) => setState((current) => ({ ...current, rect }))}
      />
      <View style={[styles.controls, { paddingBottom }]}>
        <RatioPicker state={state} onSelect={(ratio) => setState(selectRatio(state, ratio))} />
        <View style={styles.actions}>
          <IconButton
            icon="refresh"
            label="Rotate clockwise"
            color={colors.inverseText}
            size={22}
            onPress={() => setState(rotatePicture)}
            style={styles.toolButton}
          />
          <IconButton
            icon={state.isLandscape ? 'tablet-portrait-outline' : 'tablet-landscape-outline'}
            label={state.isLandscape ? 'Make the frame portrait' : 'Make the frame landscape'}
            color={colors.inverseText}
            size={22}
            disabled={!hasOrientation(state)}
            onPress={() => setState(toggleOrientation)}
            style={styles.toolButton}
          />
          <Button
            variant="secondary"
            label="Analyse"
            onPress={() => onConfirm(crop)}
            style={styles.confirmButton}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  toolButton: {
    width: 48,
    height: 48,
    borderRadius: radii.round,
    backgroundColor: colors.darkControl,
  },
  confirmButton: { flex: 1, borderColor: colors.card },
});

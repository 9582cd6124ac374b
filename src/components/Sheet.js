// A bottom sheet as tall as its content. Mount it to open it; unmount it in `onClose`.
import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, spacing } from '../constants/theme';
import { useBackDismissal } from '../hooks/useBackDismissal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_SHEET_WIDTH = 520;
// Leaves sideways drags to the scrolling rows inside the sheet.
const VERTICAL_DRAG_OFFSETS = [-8, 8];
const ANIMATION = { duration: durations.slide };

// The dimming is in `color`, because phones do not hit-test a view whose opacity is zero.
function SheetBackdrop({ color, style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: color }]}
    />
  );
}

function DimBackdrop(backdropProps) {
  return <SheetBackdrop {...backdropProps} color={colors.backdrop} />;
}

function ClearBackdrop(backdropProps) {
  return <SheetBackdrop {...backdropProps} color="transparent" />;
}

// The library's own background and handle are screen-reader stops that do nothing.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** @param isBackdropClear leaves the screen undimmed, for a sheet whose effect shows there */
export function Sheet({ title, isBackdropClear, onClose, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useBackDismissal(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        activeOffsetY={VERTICAL_DRAG_OFFSETS}
        maxDynamicContentSize={height - insets.top - spacing.xl}
        backdropComponent={isBackdropClear ? ClearBackdrop : DimBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={() => sheetRef.current.close()} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: '0 -4px 12px rgba(0, 0, 0, 0.12)',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});

// The row of six modes, each with a small preview of the study.
import { selectionAsync } from 'expo-haptics';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { MODES } from '../constants/identifiers';
import { colors, radii } from '../constants/theme';
import { formatControlLabel } from '../content/formatText';
import { MODE_LABELS } from '../content/labels';
import { useIsPremium } from '../hooks/useIsPremium';
import { isModeLocked } from '../studies/tierRules';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// All six fit from 360 points of width; below that, part of the last one shows that the bar scrolls.
const TILE_SIZE = 44;

/**
 * @param openedStudy supplies the previews
 * @param onSelect is also called for a locked mode
 */
export function ModeBar({ openedStudy, selectedMode, onSelect, style }) {
  const isPremium = useIsPremium();
  const { thumbnailUri, mapUris } = openedStudy;
  const previewUris = { ...mapUris, values: mapUris.value };

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, style]}
      contentContainerStyle={styles.tabs}
    >
      {MODES.map((mode) => (
        <ModeTab
          key={mode}
          mode={mode}
          previewUri={previewUris[mode] ?? thumbnailUri}
          isSelected={mode === selectedMode}
          isLocked={isModeLocked(mode, isPremium)}
          onPress={() => {
            selectionAsync();
            onSelect(mode);
          }}
        />
      ))}
    </ScrollView>
  );
}

function ModeTab({ mode, previewUri, isSelected, isLocked, onPress }) {
  const label = MODE_LABELS[mode];
  return (
    <Touchable
      role="tab"
      aria-label={formatControlLabel(label, isLocked)}
      aria-selected={isSelected}
      // VoiceOver has no trait for a tab, so the hint says that this is a control.
      accessibilityHint="Shows this view"
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View style={styles.tile}>
          <Image source={{ uri: previewUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          {mode === 'composition' && <View style={[styles.thirds, styles.verticalThirds]} />}
          {mode === 'composition' && <View style={[styles.thirds, styles.horizontalThirds]} />}
          {mode === 'contrast' && <View style={styles.ring} />}
        </View>
        {isLocked && (
          <View style={styles.lockBadge}>
            <Icon name="lock-closed" size={10} color={colors.inverseText} />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        isCompact
        isSecondary={!isSelected}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: 2 },
  tab: { alignItems: 'center', gap: 2, paddingHorizontal: 1.5 },
  outline: { padding: 2, borderRadius: radii.tile + 3, borderWidth: 2, borderColor: 'transparent' },
  selectedOutline: { borderColor: colors.text },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile - 1,
    backgroundColor: colors.stage,
  },
  thirds: { position: 'absolute', borderWidth: 1.5, borderColor: colors.card },
  verticalThirds: { width: TILE_SIZE / 3 + 1, height: TILE_SIZE + 4 },
  horizontalThirds: { width: TILE_SIZE + 4, height: TILE_SIZE / 3 + 1 },
  ring: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.card,
    boxShadow: '0 0 2px rgba(0, 0, 0, 0.7)',
  },
  lockBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  label: { fontSize: 10.5, lineHeight: 16, letterSpacing: -0.1 },
});

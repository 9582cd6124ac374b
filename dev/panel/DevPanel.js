// A tab in the screen's right gutter, which opens the development controls.
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../src/constants/theme';
import { DevControls } from './DevControls';

const TAB_WIDTH = spacing.md;

export function DevPanel({ store, billing }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isHidden, setIsHidden] = useState(false);
  const { bottom } = useSafeAreaInsets();

  if (isHidden) return null;
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer tools"
        testID="dev-panel-tab"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <View aria-modal style={[styles.layer, { paddingBottom: bottom + spacing.md }]}>
      <Pressable
        accessible={false}
        onPress={() => setIsOpen(false)}
        style={StyleSheet.absoluteFill}
      />
      <DevControls
        store={store}
        billing={billing}
        onClose={() => setIsOpen(false)}
        onHide={() => setIsHidden(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: TAB_WIDTH,
    height: 72,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  grip: {
    width: TAB_WIDTH / 2,
    height: 44,
    borderTopLeftRadius: radii.round,
    borderBottomLeftRadius: radii.round,
    backgroundColor: colors.secondaryTextOnDark,
  },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
});

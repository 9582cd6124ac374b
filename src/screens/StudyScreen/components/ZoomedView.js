// The full-screen zoom viewer. It keeps the screen awake, for a phone that stands on the easel.
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, spacing } from '../../../constants/theme';
import { useStore } from '../../../hooks/useStore';

// Memoized because the viewer resets its zoom on Android whenever it re-renders.
export const ZoomedView = memo(function ZoomedView({ uri, onClose }) {
  const { ZoomViewer } = useStore().services;
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  useKeepAwake('zoom', { suppressDeactivateWarnings: true });

  const renderHeader = useCallback(
    () => (
      <IconButton
        icon="close"
        label="Close zoom"
        color={colors.inverseText}
        onPress={onClose}
        style={[styles.closeButton, { marginTop }]}
      />
    ),
    [onClose, marginTop],
  );

  return (
    <>
      <StatusBar style="light" />
      <ZoomViewer uri={uri} onClose={onClose} HeaderComponent={renderHeader} />
    </>
  );
});

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: 'flex-end',
    marginRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.darkControl,
  },
});

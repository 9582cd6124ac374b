// The root of every screen: background, top and side safe areas, and a slot for a sheet or dialog.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';

/**
 * The content keeps itself clear of the bottom inset, so that lists can scroll under it.
 * @param overlay an open Sheet or Dialog, or a falsy value; hides the content from screen readers
 */
export function Screen({ children, overlay, backgroundColor = colors.background }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View
        aria-hidden={Boolean(overlay)}
        collapsable={false}
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

// A screen's top bar: back button, centered title and trailing actions.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * @param isModal shows a close cross in place of the back chevron
 * @param color of the title and the back button, for dark screens
 * @param children trailing actions
 */
export function ScreenHeader({ title, isModal, color, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          color={color}
          size={26}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      {title && (
        <AppText
          role="heading"
          variant="header"
          isCompact
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  // Both sides reserve two buttons' width, which keeps the title centered.
  side: { flexGrow: 1, flexBasis: 2 * MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});

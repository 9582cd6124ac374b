// Opens Learn at one entry.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE } from '../../../constants/theme';

/** @param entryId a mode, harmony type or guide type */
export function LearnLink({ entryId, label, style }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => navigation.navigate('Learn', { entryId })}
      style={[styles.link, style]}
    >
      <Icon name="book-outline" size={16} color={colors.secondaryText} />
      <AppText variant="label" isSecondary style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});

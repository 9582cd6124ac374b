// The search field that replaces the Library's header.
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useBackDismissal } from '../../../hooks/useBackDismissal';
import { headerStyles } from '../styles';

/** @param onChange receives the text, or null to close the search */
export function SearchHeader({ query, onChange }) {
  useBackDismissal(() => onChange(null));
  return (
    <View style={headerStyles.header}>
      <View style={styles.field}>
        <Icon name="search-outline" size={18} color={colors.secondaryText} />
        <TextInput
          role="searchbox"
          aria-label="Search by name"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          placeholder="Search by name"
          placeholderTextColor={colors.secondaryText}
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <Button label="Cancel" variant="plain" onPress={() => onChange(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});

// The Library's title, free-tier counter and links to the other screens.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { colors, NARROW_WINDOW_WIDTH, radii, spacing } from '../../../constants/theme';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { getStudyLimit } from '../../../studies/tierRules';
import { headerStyles } from '../styles';

export function LibraryHeader({ studyCount, onSearch }) {
  const navigation = useNavigation();
  const studyLimit = getStudyLimit(useIsPremium());
  const { width } = useWindowDimensions();

  return (
    <View style={headerStyles.header}>
      <View style={styles.titleGroup}>
        <AppText
          role="heading"
          variant={width < NARROW_WINDOW_WIDTH ? 'section' : 'display'}
          isCompact
        >
          Studies
        </AppText>
        {studyLimit !== null && (
          <View style={styles.counter}>
            <AppText
              aria-label={`${studyCount} of ${studyLimit} free studies used`}
              variant="label"
              isCompact
            >
              {studyCount}/{studyLimit}
            </AppText>
          </View>
        )}
      </View>
      {studyCount > 0 && <IconButton icon="search-outline" label="Search" onPress={onSearch} />}
      <IconButton
        icon="stats-chart-outline"
        label="Patterns"
        size={22}
        onPress={() => navigation.navigate('Patterns')}
      />
      <IconButton icon="book-outline" label="Learn" onPress={() => navigation.navigate('Learn')} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleGroup: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
  counter: {
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});

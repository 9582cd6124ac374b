// One Premium feature.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../constants/theme';

export function FeatureRow({ icon, title, detail }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={20} />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="note" isSecondary>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  texts: { flex: 1 },
});

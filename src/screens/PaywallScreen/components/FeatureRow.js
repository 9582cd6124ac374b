// One Premium feature.
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RowText } from '../../../components/RowText';
import { colors, radii } from '../../../constants/theme';

export function FeatureRow({ icon, title, detail }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={20} />
      </View>
      <RowText title={title} detail={detail} style={styles.texts} />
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

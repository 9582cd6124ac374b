// The title of a row, above an optional line of detail.
import { View } from 'react-native';
import { AppText } from './AppText';

/** @param color of the title */
export function RowText({ title, detail, color, style }) {
  return (
    <View style={style}>
      <AppText variant="rowTitle" color={color}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="note" isSecondary>
          {detail}
        </AppText>
      )}
    </View>
  );
}

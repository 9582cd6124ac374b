// Names what the stage shows in place of the plain view: the held original, or a highlight.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { getPigment } from '../../../color/pigments';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { MODE_LABELS } from '../../../content/labels';
import { getBandName } from '../../../studies/describeView';

function getHighlightName({ highlight, bands }, palette) {
  if (!highlight) return null;
  return highlight.kind === 'band'
    ? getBandName(highlight.index, bands.length)
    : getPigment(palette[highlight.index].pigmentId).name;
}

export function StageCaption({ studyState: { analysis, view$, changeSettings }, isHeld$ }) {
  const isHeld = useSelector(isHeld$);
  const highlightName = useSelector(() => getHighlightName(view$.get(), analysis.palette));

  if (isHeld) return <CaptionLabel text={MODE_LABELS.original} />;
  if (!highlightName) return null;
  return (
    <Touchable
      aria-label={`Stop highlighting ${highlightName}`}
      onPress={() => changeSettings({ highlight: null })}
      style={styles.target}
    >
      <CaptionLabel text={highlightName} icon="close" />
    </Touchable>
  );
}

function CaptionLabel({ text, icon }) {
  return (
    <View style={styles.label}>
      <AppText
        variant="label"
        isCompact
        numberOfLines={1}
        color={colors.inverseText}
        style={styles.text}
      >
        {text}
      </AppText>
      {icon && <Icon name={icon} size={16} color={colors.inverseText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
});

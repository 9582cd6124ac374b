// The body of an open entry.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { colors, radii, spacing } from '../../../constants/theme';
import { useStore } from '../../../hooks/useStore';
import { drawIllustration } from '../../../rendering/illustrations/drawIllustration';
import { SCENE_SIZE } from '../../../rendering/illustrations/drawScene';
import { getBounds } from '../../../rendering/sizes';

export function Lesson({ entry: { id, caption, definition, reading, exercise } }) {
  const { renderer } = useStore();
  const drawEntry = useCallback(
    (canvas, size) => drawIllustration(renderer, canvas, { entryId: id, rect: getBounds(size) }),
    [renderer, id],
  );

  return (
    <View style={styles.lesson}>
      <View style={styles.figure}>
        <SkiaDrawing draw={drawEntry} accessibilityLabel={caption} style={styles.illustration} />
        <AppText aria-hidden variant="note" isSecondary style={styles.inset}>
          {caption}
        </AppText>
      </View>
      <Passage heading="What it is" text={definition} style={styles.inset} />
      <Passage heading="How to read it" text={reading} style={styles.inset} />
      <Passage heading="Try this" icon="brush-outline" text={exercise} style={styles.exercise} />
    </View>
  );
}

function Passage({ heading, icon, text, style }) {
  return (
    <View style={[styles.passage, style]}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={16} />}
        <AppText role="heading" variant="rowTitle">
          {heading}
        </AppText>
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
  figure: { gap: spacing.sm },
  illustration: {
    aspectRatio: SCENE_SIZE.width / SCENE_SIZE.height,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.stage,
  },
  inset: { paddingHorizontal: spacing.xs },
  passage: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  exercise: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.control },
});

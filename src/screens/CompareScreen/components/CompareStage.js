// Both pictures on the gray stage, above the buttons that name and replace them.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { fitRect } from '../../../rendering/fitRect';
import { ORDINALS } from '../constants';
import { SideBadge } from './SideBadge';
import { SideDrawing } from './SideDrawing';
import { WipeOverlay } from './WipeOverlay';

const STAGE_PADDING = spacing.sm;
const MIN_PICTURE_HEIGHT = 120;
const MAX_WINDOW_FRACTION = 0.46;

/** The height of the taller picture, when `columnCount` pictures share the window's width. */
function measurePictureHeight(sides, columnCount, windowSize) {
  const bounds = {
    width: (windowSize.width - STAGE_PADDING) / columnCount - STAGE_PADDING,
    height: windowSize.height * MAX_WINDOW_FRACTION,
  };
  const heights = sides.map(({ study }) => fitRect(study, bounds).height);
  return Math.round(Math.max(MIN_PICTURE_HEIGHT, ...heights));
}

/**
 * @param sides the result of `createSides`
 * @param onReplaceStudy receives 0 or 1
 */
export function CompareStage({ sides, isWipe, onReplaceStudy }) {
  const height = measurePictureHeight(sides, isWipe ? 1 : 2, useWindowDimensions());
  return (
    <View style={styles.stage}>
      <View style={[styles.row, { height }]}>
        {isWipe ? (
          <WipeOverlay sides={sides} />
        ) : (
          sides.map((side, index) => <SideDrawing key={index} side={side} style={styles.cell} />)
        )}
      </View>
      <View style={styles.row}>
        {sides.map(({ study }, index) => (
          <Touchable
            key={index}
            aria-label={`Replace the ${ORDINALS[index]} study, ${study.name}`}
            onPress={() => onReplaceStudy(index)}
            style={[styles.cell, styles.nameButton]}
          >
            <SideBadge index={index} />
            <AppText
              variant="label"
              isCompact
              color={colors.inverseText}
              numberOfLines={1}
              style={styles.name}
            >
              {study.name}
            </AppText>
            <Icon name="chevron-down" size={14} color={colors.inverseText} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { padding: STAGE_PADDING, paddingBottom: 0, backgroundColor: colors.stage },
  row: { flexDirection: 'row', gap: STAGE_PADDING },
  cell: { flex: 1 },
  nameButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
});

// One study in a grid: its whole thumbnail, palette strip, name and date.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProportionBar } from './ProportionBar';
import { Touchable } from './Touchable';

// Outside these width-to-height ratios the thumbnail is letterboxed, never cropped.
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 2;

const STATUS_NOTICES = {
  analysing: { icon: 'hourglass-outline', text: 'Analysing…' },
  failed: { icon: 'refresh', text: 'Not analysed · Retry' },
  damaged: { icon: 'alert-circle-outline', text: "Can't be opened" },
  newerFormat: { icon: 'arrow-up-circle-outline', text: 'Needs an update' },
};

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

function formatStudyDate(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/**
 * @param study a summary from `store.studies$`
 * @param isSelected true or false while the grid is selecting, otherwise undefined
 */
export const StudyCard = memo(function StudyCard({ study, isSelected, onPress, onLongPress }) {
  const notice = STATUS_NOTICES[study.status];
  const caption = notice?.text ?? formatStudyDate(study.createdAt);
  const imageRatio = study.thumbnailUri ? study.width / study.height : 4 / 3;
  const aspectRatio = clamp(imageRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const isSelecting = isSelected !== undefined;
  const handleLongPress = onLongPress && (() => onLongPress(study));

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={`${study.name}, ${caption}`}
      aria-checked={isSelected}
      accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={handleLongPress}
      onPress={() => onPress(study)}
      onLongPress={handleLongPress}
      style={styles.card}
    >
      <View style={[styles.picture, { aspectRatio }]}>
        {study.thumbnailUri ? (
          <Image
            source={{ uri: study.thumbnailUri }}
            resizeMode="contain"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image-outline" size={32} color={colors.secondaryText} />
        )}
      </View>
      {!notice && <ProportionBar segments={study.palette} style={styles.strip} />}
      <View style={styles.footer}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
          {study.name}
        </AppText>
        <View style={styles.captionRow}>
          {notice && <Icon name={notice.icon} size={14} />}
          <AppText variant="note" isSecondary={!notice} style={styles.caption}>
            {caption}
          </AppText>
        </View>
      </View>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionOutline]} />}
      {isSelecting && (
        <View style={[styles.checkCircle, isSelected && styles.checkedCircle]}>
          {isSelected && <Icon name="checkmark" size={18} color={colors.inverseText} />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
  strip: { height: 14 },
  footer: { gap: 2, paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.md },
  name: { fontSize: 14 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 1 },
  selectionOutline: { borderRadius: radii.card, borderWidth: 3, borderColor: colors.text },
  checkCircle: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.backdrop,
  },
  checkedCircle: { backgroundColor: colors.text },
});

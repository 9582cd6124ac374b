// Three free views of the study that the painter came from.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkiaDrawing } from '../../../components/SkiaDrawing';
import { colors, radii } from '../../../constants/theme';
import { useOpenedStudy } from '../../../hooks/useOpenedStudy';
import { useStore } from '../../../hooks/useStore';
import { createView } from '../../../rendering/createView';
import { drawStudyView } from '../../../rendering/drawStudyView';
import { coverRect } from '../../../rendering/fitRect';

const PANEL_SETTINGS = [
  { mode: 'original' },
  { mode: 'values', thresholdMethod: 'natural', simplifyAmount: 0.2 },
  { mode: 'saturation' },
];

export function StudyTriptych({ studyId, style }) {
  const { openedStudy } = useOpenedStudy(studyId);
  return (
    <View aria-hidden style={[styles.triptych, style]}>
      {PANEL_SETTINGS.map((viewSettings) => (
        <View key={viewSettings.mode} style={styles.panel}>
          {openedStudy && <PanelDrawing openedStudy={openedStudy} viewSettings={viewSettings} />}
        </View>
      ))}
    </View>
  );
}

function PanelDrawing({ openedStudy: { study, analysis, image }, viewSettings }) {
  const { renderer } = useStore();
  const drawPanel = useCallback(
    (canvas, size) => {
      const view = createView(analysis, viewSettings);
      drawStudyView(renderer, canvas, { image, view, rect: coverRect(study, size) });
    },
    [renderer, study, analysis, image, viewSettings],
  );
  return <SkiaDrawing draw={drawPanel} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  triptych: { flexDirection: 'row', gap: 6 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
});

// Tools for working beside the easel: the flip and the transfer grid.
import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { MAX_GRID_DIVISIONS, MIN_GRID_DIVISIONS } from '../../../constants/limits';
import { colors, radii, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { panelStyles } from '../styles';

const INITIAL_GRID_DIVISIONS = 4;

export function EaselSheet({ studyState: { viewSettings$, changeSettings }, onClose }) {
  const { isFlipped, gridDivisions, hasGridDiagonals } = useSelector(viewSettings$);
  const hasGrid = gridDivisions > 0;
  return (
    <Sheet title="Easel tools" isBackdropClear onClose={onClose}>
      <View style={styles.rows}>
        <SwitchRow
          label="Flip horizontally"
          detail="A fresh eye for errors in the drawing"
          isOn={isFlipped}
          onChange={(isOn) => changeSettings({ isFlipped: isOn })}
        />
        <SwitchRow
          label="Transfer grid"
          detail="Shows in zoom and export too"
          isOn={hasGrid}
          onChange={(isOn) => changeSettings({ gridDivisions: isOn ? INITIAL_GRID_DIVISIONS : 0 })}
        />
        {hasGrid && (
          <DivisionStepper
            divisionCount={gridDivisions}
            onChange={(divisionCount) => changeSettings({ gridDivisions: divisionCount })}
          />
        )}
        {hasGrid && (
          <SwitchRow
            label="Diagonals"
            isOn={hasGridDiagonals}
            onChange={(isOn) => changeSettings({ hasGridDiagonals: isOn })}
          />
        )}
      </View>
    </Sheet>
  );
}

function DivisionStepper({ divisionCount, onChange }) {
  useAnnouncement(`${divisionCount} divisions`);
  return (
    <View style={panelStyles.wrappingRow}>
      <AppText variant="rowTitle" style={styles.stepperLabel}>
        Divisions
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Fewer divisions"
          size={20}
          disabled={divisionCount <= MIN_GRID_DIVISIONS}
          onPress={() => onChange(divisionCount - 1)}
        />
        <AppText variant="rowTitle" style={styles.divisionCount}>
          {divisionCount} × {divisionCount}
        </AppText>
        <IconButton
          icon="add"
          label="More divisions"
          size={20}
          disabled={divisionCount >= MAX_GRID_DIVISIONS}
          onPress={() => onChange(divisionCount + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  stepperLabel: { flexGrow: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  divisionCount: { fontVariant: ['tabular-nums'] },
});

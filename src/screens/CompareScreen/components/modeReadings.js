// For each mode but Original, a component that puts one study's view into figures or words.
import { View } from 'react-native';
import { describeGuide } from '../../../analysis/composition/describeGuide';
import { describePosition } from '../../../analysis/describePosition';
import { AppText } from '../../../components/AppText';
import { colors, saturationRamp } from '../../../constants/theme';
import { GUIDE_LABELS, VALUE_KEY_LABELS } from '../../../content/labels';
import {
  getBandName,
  getSaturationShares,
  getTemperatureShares,
  NO_CONTRAST_MESSAGE,
  NO_GUIDE_MESSAGE,
} from '../../../studies/describeView';
import { ShareList } from './ShareList';

function Finding({ title, sentence }) {
  return (
    <View accessible>
      <AppText variant="rowTitle">{title}</AppText>
      {sentence && (
        <AppText variant="note" isSecondary>
          {sentence}
        </AppText>
      )}
    </View>
  );
}

function ValuesReading({ side: { analysis, view, viewSettings } }) {
  const shares = view.bands.map(({ hex, areaFraction }, index) => ({
    hex,
    weight: areaFraction,
    label: getBandName(index, view.bands.length),
  }));
  const usesSavedThresholds = view.thresholds === viewSettings.customThresholds;
  return (
    <>
      <ShareList shares={shares} />
      <AppText variant="note" isSecondary>
        {VALUE_KEY_LABELS[analysis.valueKey]}
        {usesSavedThresholds && ' · your own thresholds'}
      </AppText>
    </>
  );
}

function colorShares(shares, hexes) {
  return shares.map(({ name, percentage }, index) => ({
    hex: hexes[index],
    weight: percentage / 100,
    label: name[0].toUpperCase() + name.slice(1),
  }));
}

function TemperatureReading({ side: { analysis, viewSettings } }) {
  const shares = getTemperatureShares(analysis, viewSettings.temperatureBasis);
  return (
    <ShareList shares={colorShares(shares, [colors.warm, colors.chartNeutral, colors.cool])} />
  );
}

function SaturationReading({ side: { analysis } }) {
  return <ShareList shares={colorShares(getSaturationShares(analysis), saturationRamp.slice(1))} />;
}

function CompositionReading({ side }) {
  const { guide } = side.view;
  if (!guide) return <Finding title={NO_GUIDE_MESSAGE} />;
  return (
    <Finding
      title={`${GUIDE_LABELS[guide.guideType]} · ${Math.round(guide.score * 100)}%`}
      sentence={describeGuide(guide)}
    />
  );
}

function ContrastReading({ side }) {
  const [strongest, ...others] = side.view.contrastRegions;
  if (!strongest) return <Finding title={NO_CONTRAST_MESSAGE} />;
  const position = describePosition({ x: strongest.cx, y: strongest.cy });
  return (
    <Finding
      title={others.length > 0 ? `${others.length + 1} rings` : '1 ring'}
      sentence={`Light meets dark most sharply ${position}.`}
    />
  );
}

export const MODE_READINGS = {
  values: ValuesReading,
  temperature: TemperatureReading,
  saturation: SaturationReading,
  composition: CompositionReading,
  contrast: ContrastReading,
};

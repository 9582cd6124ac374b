// For each mode but Original, a component that puts one study's view into figures or words.
import { View } from 'react-native';
import { describeGuide } from '../../../analysis/composition/describeGuide';
import { AppText } from '../../../components/AppText';
import { TEMPERATURE_COLORS } from '../../../components/TemperatureBar';
import { saturationRamp } from '../../../constants/theme';
import { capitalizeText, formatPercentage } from '../../../content/formatText';
import { GUIDE_LABELS, VALUE_KEY_LABELS } from '../../../content/labels';
import {
  describeRegionPosition,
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

function createListEntries(shares, hexes) {
  return shares.map(({ name, percentage }, index) => ({
    hex: hexes[index],
    weight: percentage / 100,
    label: capitalizeText(name),
  }));
}

function TemperatureReading({ side: { analysis, viewSettings } }) {
  const shares = getTemperatureShares(analysis, viewSettings.temperatureBasis);
  return <ShareList shares={createListEntries(shares, TEMPERATURE_COLORS)} />;
}

function SaturationReading({ side: { analysis } }) {
  return (
    <ShareList shares={createListEntries(getSaturationShares(analysis), saturationRamp.slice(1))} />
  );
}

function CompositionReading({ side }) {
  const { guide } = side.view;
  if (!guide) return <Finding title={NO_GUIDE_MESSAGE} />;
  return (
    <Finding
      title={`${GUIDE_LABELS[guide.guideType]} · ${formatPercentage(guide.score)}`}
      sentence={describeGuide(guide)}
    />
  );
}

function ContrastReading({ side }) {
  const [strongest, ...others] = side.view.contrastRegions;
  if (!strongest) return <Finding title={NO_CONTRAST_MESSAGE} />;
  const position = describeRegionPosition(strongest, false);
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

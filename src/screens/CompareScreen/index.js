// Two studies in one mode, with their differences, palettes and harmonies.
import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LoadingMessage } from '../../components/LoadingMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { getErrorMessage } from '../../content/errorMessages';
import { useOpenedStudy } from '../../hooks/useOpenedStudy';
import { useViewSettings } from '../../hooks/useViewSettings';
import { Comparison } from './components/Comparison';
import { StudyPicker } from './components/StudyPicker';
import { ORDINALS } from './constants';

export default function CompareScreen({ navigation, route }) {
  const { studyIds } = route.params;
  const results = [useOpenedStudy(studyIds[0]), useOpenedStudy(studyIds[1])];
  const { viewSettings$, changeViewSettings } = useViewSettings(studyIds[0]);
  const viewSettings = useSelector(viewSettings$);
  const [options, setOptions] = useState({ layout: 'sideBySide', hasSameThresholds: false });
  const [replacedIndex, setReplacedIndex] = useState(null);

  const failedIndex = results.findIndex((result) => result.error);
  const isOpen = results.every((result) => result.openedStudy);

  function replaceStudy(study) {
    navigation.setParams({
      studyIds: studyIds.map((id, index) => (index === replacedIndex ? study.id : id)),
    });
    setReplacedIndex(null);
  }

  const picker = replacedIndex !== null && (
    <StudyPicker
      title={`Replace the ${ORDINALS[replacedIndex]}`}
      excludedIds={studyIds}
      onSelect={replaceStudy}
      onClose={() => setReplacedIndex(null)}
    />
  );

  return (
    <Screen overlay={picker}>
      <ScreenHeader title="Compare">
        <IconButton
          icon="swap-horizontal"
          label="Switch sides"
          disabled={!isOpen}
          onPress={() => navigation.setParams({ studyIds: [studyIds[1], studyIds[0]] })}
        />
      </ScreenHeader>
      {isOpen && (
        <Comparison
          firstStudy={results[0].openedStudy}
          secondStudy={results[1].openedStudy}
          viewSettings={viewSettings}
          options={options}
          onChangeViewSettings={changeViewSettings}
          onChangeOptions={(changes) => setOptions({ ...options, ...changes })}
          onReplaceStudy={setReplacedIndex}
        />
      )}
      {failedIndex >= 0 && (
        <StatusMessage icon="alert-circle-outline" {...getErrorMessage(results[failedIndex].error)}>
          <Button
            label={`Replace the ${ORDINALS[failedIndex]} study`}
            onPress={() => setReplacedIndex(failedIndex)}
          />
        </StatusMessage>
      )}
      {!isOpen && failedIndex < 0 && <LoadingMessage label="Opening both studies…" />}
    </Screen>
  );
}

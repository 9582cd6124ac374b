// Progress of one analysis, with Cancel, and its failures.
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { getErrorMessage } from '../../content/errorMessages';
import { usePaywall } from '../../hooks/usePaywall';
import { ValueScaleProgress } from './components/ValueScaleProgress';
import { useAnalysis } from './useAnalysis';

const BAD_FILE_CODES = ['unreadableFile', 'fileTooLarge', 'tooManyPixels'];

export default function AnalysingScreen({ navigation, route: { params } }) {
  const openPaywall = usePaywall();
  const { progress, error, retryAnalysis } = useAnalysis(params, (studyId) =>
    navigation.replace('Study', { studyId }),
  );

  function returnToLibrary() {
    navigation.popTo('Library');
  }

  function renderRecoveryButton() {
    if (error.code === 'studyLimit') {
      return <Button label="Go Premium" onPress={() => openPaywall(retryAnalysis)} />;
    }
    if (BAD_FILE_CODES.includes(error.code)) {
      return (
        <Button
          label="Choose another picture"
          onPress={() => navigation.replace('Capture', { source: params.source })}
        />
      );
    }
    return error.code !== 'damagedStudy' && <Button label="Retry" onPress={retryAnalysis} />;
  }

  return (
    <Screen>
      {error ? (
        <StatusMessage icon="alert-circle-outline" {...getErrorMessage(error)}>
          {renderRecoveryButton()}
          <Button label="Back to studies" variant="secondary" onPress={returnToLibrary} />
        </StatusMessage>
      ) : (
        <StatusMessage
          illustration={<ValueScaleProgress progress={progress} />}
          title="Analysing"
          detail="Reading values, color and composition, here on your device."
        >
          <Button label="Cancel" variant="secondary" onPress={returnToLibrary} />
        </StatusMessage>
      )}
    </Screen>
  );
}

// Takes or imports a picture, then lets the painter crop it.
import { Button } from '../../components/Button';
import { LoadingMessage } from '../../components/LoadingMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { getErrorMessage } from '../../content/errorMessages';
import { useStore } from '../../hooks/useStore';
import { CropEditor } from './components/CropEditor';
import { useCropPreview } from './useCropPreview';
import { useImagePick } from './useImagePick';

const SOURCES = {
  camera: {
    title: 'Camera',
    icon: 'camera-outline',
    waitingLabel: 'Opening the camera…',
    deniedTitle: 'Camera access is off',
    deniedDetail:
      'To photograph a subject or your own painting, allow Underpaint to use the camera in Settings. Nothing leaves this device.',
    retryLabel: 'Take another photo',
    otherSource: 'library',
    otherSourceLabel: 'Import a picture instead',
  },
  library: {
    title: 'Import',
    icon: 'images-outline',
    waitingLabel: 'Getting your picture…',
    deniedTitle: 'Photo access is off',
    deniedDetail:
      'To import a reference or a master painting, allow Underpaint to see your photos in Settings. Nothing leaves this device.',
    retryLabel: 'Choose another picture',
    otherSource: 'camera',
    otherSourceLabel: 'Use the camera instead',
  },
};

export default function CaptureScreen({ navigation, route }) {
  const { services } = useStore();
  const { source, pickedImage, isDenied, error: pickError, startPick } = useImagePick(route.params);
  const { preview, error: previewError, claimFiles } = useCropPreview(pickedImage);
  const error = pickError ?? previewError;
  const texts = SOURCES[source];

  function confirmCrop(crop) {
    if (!claimFiles()) return;
    navigation.replace('Analysing', { pickedImage, previewFile: preview.file, source, crop });
  }

  if (preview) return <CropEditor preview={preview} onConfirm={confirmCrop} />;

  const otherSourceButton = (
    <Button
      variant="secondary"
      label={texts.otherSourceLabel}
      onPress={() => startPick(texts.otherSource)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      {isDenied && (
        <StatusMessage icon={texts.icon} title={texts.deniedTitle} detail={texts.deniedDetail}>
          <Button label="Open Settings" onPress={() => services.openSettings()} />
          {otherSourceButton}
        </StatusMessage>
      )}
      {error && (
        <StatusMessage icon="alert-circle-outline" {...getErrorMessage(error)}>
          <Button label={texts.retryLabel} onPress={() => startPick(source)} />
          {otherSourceButton}
        </StatusMessage>
      )}
      {!isDenied && !error && (
        <LoadingMessage label={pickedImage ? 'Preparing your picture…' : texts.waitingLabel} />
      )}
    </Screen>
  );
}

// The Camera and Import buttons.
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';

/** @param onCapture receives 'camera' or 'library' */
export function CaptureButtons({ onCapture }) {
  return (
    <ButtonRow>
      <Button
        label="Camera"
        icon="camera-outline"
        variant="secondary"
        onPress={() => onCapture('camera')}
      />
      <Button label="Import" icon="images-outline" onPress={() => onCapture('library')} />
    </ButtonRow>
  );
}

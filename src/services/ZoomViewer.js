// Full-screen zoom. Props: `uri`, `onClose()`, and `HeaderComponent`, drawn over the image.
import { memo } from 'react';
import { Dimensions, Platform, useWindowDimensions } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import { colors } from '../constants/theme';
import { ResizableZoomViewer } from './ResizableZoomViewer';

// react-native-image-viewing lays itself out once, for the portrait screen that it finds at import.
const SCREEN_WIDTH_AT_IMPORT = Dimensions.get('screen').width;

// Memoized, because a new `images` array resets the zoom on Android.
const PortraitZoomViewer = memo(function PortraitZoomViewer({ uri, onClose, HeaderComponent }) {
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      onRequestClose={onClose}
      HeaderComponent={HeaderComponent}
      backgroundColor={colors.darkBackground}
      // On Android the swipe takes over pinches; on iOS disabling it also disables panning.
      swipeToCloseEnabled={Platform.OS === 'ios'}
    />
  );
});

export function ZoomViewer(props) {
  const { width, height } = useWindowDimensions();
  const fitsImportedLayout = width <= height && Math.abs(width - SCREEN_WIDTH_AT_IMPORT) < 1;
  return fitsImportedLayout ? (
    <PortraitZoomViewer {...props} />
  ) : (
    <ResizableZoomViewer {...props} />
  );
}

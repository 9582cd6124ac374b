// Jest has no layout engine, so each view reports a size that is estimated from its own style.
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844 };
const DEFAULT_ASPECT_RATIO = 4 / 3;

jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default;
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({
    x: 0,
    y: 0,
    ...require('react-native').Dimensions.get('window'),
  });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: measureWindow().width / 2, height: 240 }),
  };
});

/** A view without a numeric width is as wide as the window; without a numeric height, 4:3. */
export function estimateSize(style) {
  const { width, height, aspectRatio = DEFAULT_ASPECT_RATIO } = StyleSheet.flatten(style) ?? {};
  const estimatedWidth = Number.isFinite(width) ? width : Dimensions.get('window').width;
  return {
    width: estimatedWidth,
    height: Number.isFinite(height) ? height : Math.round(estimatedWidth / aspectRatio),
  };
}

function reportLayout() {
  const { onLayout, onContentSizeChange, style } = this.props;
  if (!onLayout && !onContentSizeChange) return;
  const { width, height } = estimateSize(style);
  if (width === this.reportedSize?.width && height === this.reportedSize.height) return;
  this.reportedSize = { width, height };
  onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });
  onContentSizeChange?.(width, height);
}

export function installLayout() {
  for (const { prototype } of [View, ScrollView]) {
    prototype.componentDidMount = reportLayout;
    prototype.componentDidUpdate = reportLayout;
  }
}

export function setWindowSize({ width, height, fontScale = 1 } = PHONE_SIZE) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}

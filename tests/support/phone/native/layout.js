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

function reportLayout(view) {
  const { onLayout, onContentSizeChange, style } = view.props;
  const { width, height } = estimateSize(style);
  if (width === view.reportedSize?.width && height === view.reportedSize.height) return;
  view.reportedSize = { width, height };
  onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });
  onContentSizeChange?.(width, height);
}

/** As on a phone, the events arrive after the commit, when every ref is attached. */
function scheduleLayout() {
  if (!this.props.onLayout && !this.props.onContentSizeChange) return;
  Promise.resolve().then(() => this.isUnmounted || reportLayout(this));
}

export function installLayout() {
  for (const { prototype } of [View, ScrollView]) {
    prototype.componentDidMount = function componentDidMount() {
      this.isUnmounted = false;
      scheduleLayout.call(this);
    };
    prototype.componentDidUpdate = scheduleLayout;
    prototype.componentWillUnmount = function componentWillUnmount() {
      this.isUnmounted = true;
    };
  }
}

export function setWindowSize({ width, height, fontScale = 1 } = PHONE_SIZE) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}

// Loads CanvasKit inside the test sandbox, so that it accepts the sandbox's typed arrays.
const { TextDecoder } = require('node:util');

const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

module.exports = async function loadCanvasKit() {
  // CanvasKit creates a UTF-16 decoder while it loads, which Expo's TextDecoder does not support.
  const ExpoTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  globalThis.CanvasKit = await initCanvasKit();
  globalThis.TextDecoder = ExpoTextDecoder;
};

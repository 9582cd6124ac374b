// Everything that a screen test imports. docs/testing.md describes it.
export { goBack, pressControl, returnToForeground } from './actions';
export { device } from './device';
export { clearFileSystem, listFileUris, readFileBytes } from './native/fileSystem';
export { setWindowSize } from './native/layout';
export { readDrawing, waitForDrawing, waitForNextFrame } from './readDrawing';
export { renderApp } from './renderApp';

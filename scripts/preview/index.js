// What the end-to-end tests, the screenshots and the UI benchmark share.
export * from './chromium';
export * from './pageActions';
export * from './servePreview';

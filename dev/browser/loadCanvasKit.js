// Loads Skia's WebAssembly build, which dev/public/canvaskit links to, into `globalThis.CanvasKit`.

const BASE_URL = '/canvaskit/';

/** Skia's web view draws sRGB values but tags its canvas Display P3, which oversaturates them. */
function keepWebGlCanvasesSrgb() {
  const descriptor = { get: () => 'srgb', set() {} };
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', descriptor);
}

/** Uses a script element: importing Skia's own loader would break the phone bundle. */
export async function loadCanvasKit() {
  keepWebGlCanvasesSrgb();
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${BASE_URL}canvaskit.js`;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load script ${script.src}`));
    document.head.append(script);
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => BASE_URL + name });
}

// The long-lived Skia objects that all drawing shares.
import { WORKING_COPY_EDGE } from '../constants/limits';
import { createData } from './pixels';
import { SHADER_SOURCES } from './shaders';
import { withDisposal } from './withDisposal';

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function compileEffect(skia, source, name) {
  const effect = skia.Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`The SkSL source of shader "${name}" does not compile.`);
  return effect;
}

function loadTypeface(skia, bytes, weight) {
  const typeface = withDisposal((track) =>
    skia.Skia.Typeface.MakeFreeTypeFaceFromData(track(createData(skia, bytes))),
  );
  if (!typeface) throw new Error(`fontBytes.${weight} is not a font file.`);
  return typeface;
}

/** Each weight is a font family of its own, under the weight's name. */
function createFontProvider(skia, typefaces) {
  const fontProvider = skia.Skia.TypefaceFontProvider.Make();
  for (const [weight, typeface] of Object.entries(typefaces)) {
    fontProvider.registerFont(typeface, weight);
  }
  return fontProvider;
}

/**
 * Compiles every shader and loads the typefaces. `skia` is the '@shopify/react-native-skia' module
 * namespace and `fontBytes` is `{ regular, bold }`. One renderer lasts as long as the app.
 */
export function createRenderer({ skia, fontBytes }) {
  const typefaces = mapValues(fontBytes, (bytes, weight) => loadTypeface(skia, bytes, weight));
  let gpuSurface = null;
  return {
    skia,
    effects: mapValues(SHADER_SOURCES, (source, name) => compileEffect(skia, source, name)),
    typefaces,
    fontProvider: createFontProvider(skia, typefaces),

    /**
     * Returns the one offscreen GPU surface, or null without a GPU. It is reused because CanvasKit
     * opens a WebGL context for each new surface and never closes it.
     */
    getGpuSurface() {
      gpuSurface ??= skia.Skia.Surface.MakeOffscreen(WORKING_COPY_EDGE, WORKING_COPY_EDGE);
      return gpuSurface;
    },
  };
}

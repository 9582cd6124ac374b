// The API of expo-image-manipulator's `ImageManipulator`, on sharp and a `files` service.
// Like the phones, it keeps an RGB source's color profile and drops all other metadata.
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createByteReader, readUnsigned } from '../../src/studies/workingCopy/byteReader';
import { findPngChunks } from '../../src/studies/workingCopy/formats/png';

const PNG_GAMMA_SCALE = 100_000;
const SRGB_FILE_GAMMA = 1 / 2.2;

/** A step's result is an uncompressed PNG, which carries the profile to the next step. */
function renderStep(pipeline) {
  return pipeline.png({ compressionLevel: 0 }).toBuffer({ resolveWithObject: true });
}

function encodeSrgb(linear) {
  return linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** sharp ignores a PNG's gAMA chunk, which the decoders of phones and browsers apply. */
async function applyPngGamma(files, uri, pipeline) {
  const reader = createByteReader(files, uri);
  const chunks = await findPngChunks(reader);
  if (!chunks.has('gAMA') || chunks.has('sRGB')) return pipeline;
  const gamma = readUnsigned(await reader.readBytes(chunks.get('gAMA'), 4), 0, 4) / PNG_GAMMA_SCALE;
  if (gamma === 0 || Math.abs(gamma - SRGB_FILE_GAMMA) < 0.01) return pipeline;

  const table = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => 255 * encodeSrgb((value / 255) ** (1 / gamma)),
  );
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = data.map((value, index) => (index % 4 === 3 ? value : table[value]));
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 4 } });
}

async function decodeFile(files, uri, bounds) {
  // The phones' decoders accept damaged pixel data and any pixel count.
  const source = sharp(await files.readBytes(uri), { failOn: 'none', limitInputPixels: false });
  const { format, space, icc } = await source.metadata();
  const pipeline = source.autoOrient().toColourspace('srgb');
  if (bounds) {
    pipeline.resize(bounds.maxWidth, bounds.maxHeight, { fit: 'inside', withoutEnlargement: true });
  }
  if (icc) return renderStep(space === 'srgb' ? pipeline.keepIccProfile() : pipeline);
  return renderStep(format === 'png' ? await applyPngGamma(files, uri, pipeline) : pipeline);
}

function createImageRef(files, { data, info: { width, height } }) {
  async function saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    const options = format === 'jpeg' ? { quality: Math.round(compress * 100) } : {};
    const bytes = await sharp(data).keepIccProfile().toFormat(format, options).toBuffer();
    const directoryUri = `${files.cacheUri}ImageManipulator/`;
    const uri = `${directoryUri}${randomUUID()}.${format === 'jpeg' ? 'jpg' : format}`;
    files.createDirectory(directoryUri);
    await files.write(uri, new Uint8Array(bytes));
    return { uri, width, height };
  }
  // sharp's buffers are garbage-collected.
  return { width, height, saveAsync, release() {} };
}

export function createSharpImageManipulator(files) {
  function createContext(uri, bounds) {
    let task = decodeFile(files, uri, bounds);
    function addStep(configurePipeline) {
      task = task.then(({ data }) => renderStep(configurePipeline(sharp(data).keepIccProfile())));
      return context;
    }
    const context = {
      rotate: (degrees) => addStep((pipeline) => pipeline.rotate(degrees)),
      crop: ({ originX: left, originY: top, width, height }) =>
        addStep((pipeline) => pipeline.extract({ left, top, width, height })),
      resize: ({ width, height }) =>
        addStep((pipeline) => pipeline.resize(width, height, { fit: 'fill' })),
      renderAsync: async () => createImageRef(files, await task),
      release() {},
    };
    return context;
  }
  return { manipulate: createContext };
}

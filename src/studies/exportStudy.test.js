// Decodes the files that an export saves or shares.
import sharp from 'sharp';

import { createNodeServices } from '../../scripts/node/nodeServices';
import { loadNodeRenderer } from '../../scripts/skia/loadNodeRenderer';
import { decodeImageFile, listFlatColors } from '../../tests/support/imagePixels';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import {
  createBitmap,
  cropBitmap,
  findPixels,
  getMaxDifference,
  measureMismatch,
  readStripes,
} from '../../tests/support/pixels';
import { createRenderedStudy } from '../../tests/support/renderedStudy';
import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';
import { exportStudy, planExport } from './exportStudy';

const getGradient = (width) => (x) => [(255 * x) / width, (200 * x) / width, 90];

let renderer;
let smallStudy;
let largeStudy;
let services;
let exportedFiles;

beforeAll(async () => {
  renderer = await loadNodeRenderer();
  smallStudy = await createRenderedStudy(renderer, createBitmap(360, 12, getGradient(360)));
  largeStudy = await createRenderedStudy(renderer, createBitmap(1620, 54, getGradient(1620)));
});

beforeEach(async () => {
  const files = createMemoryFiles();
  const receiveFile = async (uri) => exportedFiles.push(await files.readBytes(uri));
  exportedFiles = [];
  services = {
    ...(await createNodeServices({ files })),
    mediaLibrary: { requestPermission: async () => true, saveImage: jest.fn(receiveFile) },
    sharing: { shareImage: jest.fn(receiveFile) },
  };
});

function createOptions({ viewSettings, ...options } = {}) {
  return {
    kind: 'view',
    destination: 'photoLibrary',
    hasPaletteStrip: false,
    isPremium: false,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, ...viewSettings },
    ...options,
  };
}

async function exportBitmap(openedStudy, options) {
  await exportStudy({ services, renderer }, openedStudy, createOptions(options));
  return decodeImageFile(exportedFiles.at(-1));
}

const listCachedFiles = () => services.files.listFilePaths(services.files.cacheUri);

describe('the size', () => {
  test.each([
    ['a large free export is reduced to 1080 px', () => largeStudy, false, [1080, 36]],
    ['a small free export is enlarged to 1080 px', () => smallStudy, false, [1080, 36]],
    ['Premium is the working resolution', () => largeStudy, true, [1620, 54]],
    ['Premium is never smaller than free', () => smallStudy, true, [1080, 36]],
  ])('%s', async (_, getStudy, isPremium, expectedSize) => {
    const { width, height } = await exportBitmap(getStudy(), { isPremium });
    expect([width, height]).toEqual(expectedSize);
  });

  test.each([
    ['a view with its strip', { hasPaletteStrip: true }],
    ['a sheet', { kind: 'sheet' }],
  ])('%s is as planned, with a long edge of 1080 px', async (_, options) => {
    const { width, height } = await exportBitmap(largeStudy, options);
    expect(planExport(largeStudy, createOptions(options))).toMatchObject({ width, height });
    expect(Math.max(width, height)).toBe(1080);
  });
});

describe('the pixels', () => {
  test('of bands are exactly those of the view', async () => {
    const viewSettings = {
      mode: 'values',
      valueSteps: 5,
      tinted: true,
      isFlipped: true,
      gridDivisions: 3,
    };
    const exported = await exportBitmap(largeStudy, { viewSettings, isPremium: true });
    expect(measureMismatch(exported, largeStudy.renderView(viewSettings))).toBe(0);
  });

  test.each(['original', 'temperature', 'saturation'])(
    'of a free %s export match the view',
    async (mode) => {
      const exported = await exportBitmap(largeStudy, { viewSettings: { mode } });
      const expected = readStripes(largeStudy.renderView({ mode }), 4);
      expect(getMaxDifference(readStripes(exported, 4), expected)).toBeLessThanOrEqual(4);
    },
  );

  test('of the strip include text in every cell', async () => {
    const exported = await exportBitmap(smallStudy, { hasPaletteStrip: true });
    const readLastLine = (x) =>
      cropBitmap(exported, { x, y: exported.height - 40, width: 150, height: 36 });
    const lastLines = [0, 1, 2, 3, 4, 5].map((index) => readLastLine(181 * index + 10));
    for (const lastLine of lastLines) {
      const cellRgb = lastLine.pixels.subarray(0, 3);
      expect(
        findPixels(lastLine, (rgb) => getMaxDifference(rgb, cellRgb) > 60).length,
      ).toBeGreaterThan(150);
    }
  });
});

describe('the free tier', () => {
  test('gets three gray bands, whatever Premium settings are passed', async () => {
    const viewSettings = { mode: 'values', valueSteps: 7, tinted: true };
    const colors = listFlatColors(await exportBitmap(smallStudy, { viewSettings }));
    expect(colors).toEqual(
      listFlatColors(await exportBitmap(smallStudy, { viewSettings: { mode: 'values' } })),
    );
    expect(colors).toHaveLength(3);
  });

  test('gets no contrast rings', async () => {
    const contrastRegions = [{ rank: 1, cx: 0.5, cy: 0.5, radius: 0.4, strength: 1 }];
    const study = { ...smallStudy, analysis: { ...smallStudy.analysis, contrastRegions } };
    const viewSettings = { mode: 'contrast' };
    const original = await exportBitmap(study);
    expect(measureMismatch(await exportBitmap(study, { viewSettings }), original)).toBe(0);
    expect(
      measureMismatch(await exportBitmap(study, { viewSettings, isPremium: true }), original),
    ).toBeGreaterThan(0);
  });

  test('gets a sheet without the Premium modes', () => {
    const listModes = (isPremium) =>
      planExport(smallStudy, createOptions({ kind: 'sheet', isPremium })).drawOptions.views.map(
        (view) => view.mode,
      );
    expect(listModes(false)).toEqual(['original', 'values', 'temperature', 'saturation']);
    expect(listModes(true)).toEqual([...listModes(false), 'composition', 'contrast']);
  });
});

describe('the file', () => {
  test.each([false, true])(
    'has no metadata and no study name, with isPremium %s',
    async (isPremium) => {
      await exportBitmap(largeStudy, { isPremium });
      const { exif, xmp, iptc, comments } = await sharp(exportedFiles[0]).metadata();
      expect([exif, xmp, iptc, comments].filter(Boolean)).toEqual([]);
      expect(services.mediaLibrary.saveImage.mock.calls[0][0]).toMatch(/\/[\w-]+\.jpg$/);
    },
  );

  test('is removed once it is saved', async () => {
    await exportBitmap(largeStudy);
    expect(listCachedFiles()).toEqual([]);
  });

  test('outlasts the share sheet, which needs no permission', async () => {
    services.mediaLibrary.requestPermission = async () => false;
    await exportBitmap(largeStudy, { destination: 'share' });
    expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
    expect(listCachedFiles()).toHaveLength(1);
  });
});

describe('a failed export leaves no file', () => {
  const rejectWithFullDisk = () => Promise.reject(new Error('ENOSPC'));

  function truncateResizedFile() {
    const { files, manipulator } = services;
    const { renderImage } = manipulator;
    manipulator.renderImage = async (...args) => {
      const output = await renderImage(...args);
      await files.write(output.uri, (await files.readBytes(output.uri)).slice(0, -100));
      return output;
    };
  }

  test.each([
    [
      'a denied permission',
      'savePermissionDenied',
      () => (services.mediaLibrary.requestPermission = async () => false),
    ],
    ['a failed write', 'noSpace', () => (services.files.write = rejectWithFullDisk)],
    ['a failed resize', 'noSpace', () => (services.manipulator.renderImage = rejectWithFullDisk)],
    ['a truncated resize', 'noSpace', truncateResizedFile],
    [
      'a full photo library',
      'noSpace',
      () => (services.mediaLibrary.saveImage = rejectWithFullDisk),
    ],
  ])('and reports %s as %s', async (_, code, injectFault) => {
    injectFault();
    await expect(exportBitmap(largeStudy)).rejects.toMatchObject({ code });
    expect(exportedFiles).toEqual([]);
    expect(listCachedFiles()).toEqual([]);
  });
});

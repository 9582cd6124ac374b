// The pixels of the Learn illustrations.
import { loadNodeRenderer } from '../../../scripts/skia/loadNodeRenderer';
import {
  decodeImageFile,
  findMaxChannelSpread,
  listFlatColors,
  readColorAt,
} from '../../../tests/support/imagePixels';
import { analyzeHarmony } from '../../analysis/harmony/analyzeHarmony';
import { GUIDE_TYPES, HARMONY_TYPES, MODES } from '../../constants/identifiers';
import { createHarmonyExample } from './harmonyExamples';
import { renderThumbnailUri } from './renderThumbnailUri';

const ENTRY_IDS = [...MODES, ...HARMONY_TYPES, ...GUIDE_TYPES];
const JUG_POSITION = { x: 0.5, y: 0.5 };
const ORANGE_POSITION = { x: 0.36, y: 0.72 };
const CLOTH_POSITION = { x: 0.27, y: 0.84 };

let urisByEntryId;

beforeAll(async () => {
  const renderer = await loadNodeRenderer();
  urisByEntryId = new Map(ENTRY_IDS.map((id) => [id, renderThumbnailUri(renderer, id)]));
}, 60_000);

function readIllustration(entryId) {
  return decodeImageFile(Buffer.from(urisByEntryId.get(entryId).split(',')[1], 'base64'));
}

test('every entry has a picture of its own', () => {
  expect(new Set(urisByEntryId.values()).size).toBe(ENTRY_IDS.length);
});

test.each(ENTRY_IDS)('%s covers its whole rect', async (entryId) => {
  const { pixels } = await readIllustration(entryId);
  expect(pixels.filter((value, index) => index % 4 === 3 && value < 255)).toHaveLength(0);
});

test('Values shows three grays', async () => {
  const image = await readIllustration('values');
  expect(listFlatColors(image)).toHaveLength(3);
  expect(findMaxChannelSpread(image)).toBeLessThanOrEqual(1);
});

test('Temperature pushes the jug toward blue', async () => {
  const images = await Promise.all(['original', 'temperature'].map(readIllustration));
  const [original, tinted] = images.map((image) => readColorAt(image, JUG_POSITION));
  expect(tinted[2]).toBeGreaterThan(original[2] + 20);
});

test('Saturation lights the orange and darkens the white cloth', async () => {
  const image = await readIllustration('saturation');
  expect(readColorAt(image, ORANGE_POSITION)[0]).toBeGreaterThan(200);
  expect(readColorAt(image, CLOTH_POSITION)[0]).toBeLessThan(80);
});

test.each(HARMONY_TYPES)('the analysis reads the %s example as that harmony', (harmonyType) => {
  const { palette } = createHarmonyExample(harmonyType).analysis;
  expect(analyzeHarmony(palette).harmonyType).toBe(harmonyType);
});

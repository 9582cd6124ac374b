// The crop editor's ratios, rotation and result.
import { rotateSize } from './cropGeometry';
import {
  createCropState,
  CROP_RATIOS,
  FREE_RATIO,
  getCrop,
  hasOrientation,
  rotatePicture,
  selectRatio,
  toggleOrientation,
} from './cropState';

const LANDSCAPE = createCropState({ width: 1500, height: 700 });
const [, ORIGINAL_RATIO, SQUARE_RATIO, FOUR_BY_FIVE] = CROP_RATIOS;

function measureRatio({ rect, imageSize, quarterTurns }) {
  const { width, height } = rotateSize(imageSize, quarterTurns);
  return (rect.width * width) / (rect.height * height);
}

test('offers the six canvas ratios', () => {
  const canvasRatios = CROP_RATIOS.flatMap(({ sides }) => sides?.join(':') ?? []);
  expect(canvasRatios).toEqual(['1:1', '4:5', '3:4', '2:3', '11:14', '9:16']);
});

test.each(CROP_RATIOS.filter(({ sides }) => sides))(
  '$sides fits in either orientation',
  (ratio) => {
    const [short, long] = ratio.sides;
    const state = selectRatio(LANDSCAPE, ratio);
    expect(measureRatio(state)).toBeCloseTo(long / short);
    expect(measureRatio(toggleOrientation(state))).toBeCloseTo(short / long);
  },
);

test('a ratio starts upright on a portrait picture', () => {
  const state = selectRatio(createCropState({ width: 700, height: 1500 }), FOUR_BY_FIVE);
  expect(measureRatio(state)).toBeCloseTo(4 / 5);
});

test('the original ratio returns to the whole picture from an upright frame', () => {
  const state = toggleOrientation(selectRatio(LANDSCAPE, FOUR_BY_FIVE));
  expect(getCrop(selectRatio(state, ORIGINAL_RATIO))).toBeNull();
});

test('the free ratio keeps the frame', () => {
  const state = selectRatio(LANDSCAPE, SQUARE_RATIO);
  expect(selectRatio(state, FREE_RATIO).rect).toBe(state.rect);
});

test('free and square frames have no orientation', () => {
  const states = [FREE_RATIO, SQUARE_RATIO, FOUR_BY_FIVE].map((ratio) =>
    selectRatio(LANDSCAPE, ratio),
  );
  expect(states.map(hasOrientation)).toEqual([false, false, true]);
});

test('rotating turns a locked frame with the picture', () => {
  const state = rotatePicture(selectRatio(LANDSCAPE, FOUR_BY_FIVE));
  expect(measureRatio(state)).toBeCloseTo(4 / 5);
  expect(state.isLandscape).toBe(false);
});

test('a rotation alone is a crop of the whole rect', () => {
  expect(getCrop(rotatePicture(LANDSCAPE))).toEqual({ quarterTurns: 1, rect: LANDSCAPE.rect });
});

test('four rotations are no crop', () => {
  expect(getCrop([1, 2, 3, 4].reduce(rotatePicture, LANDSCAPE))).toBeNull();
});

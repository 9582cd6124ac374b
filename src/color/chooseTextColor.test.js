// Tests the contrast of text on a swatch.
import { wcagContrast } from 'culori';
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, rgbArbitrary } from '../../tests/support/pixelSamples';
import { chooseTextColor } from './chooseTextColor';
import { convertRgbToHex } from './conversions';

test('reaches 4.5:1 on any background', () => {
  fc.assert(
    fc.property(rgbArbitrary.map(convertRgbToHex), (hex) => {
      expect(wcagContrast(hex, chooseTextColor(hex))).toBeGreaterThanOrEqual(4.5);
    }),
    { ...PROPERTY_OPTIONS, examples: [['#00FF00'], ['#757575'], ['#767676']] },
  );
});

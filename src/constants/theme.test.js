// Text contrast of the theme tokens.
import { wcagContrast } from 'culori';
import { colors } from './theme';

test.each([
  ['text', 'control'],
  ['text', 'border'],
  ['secondaryText', 'card'],
  ['secondaryText', 'background'],
  ['secondaryText', 'control'],
  ['secondaryText', 'border'],
  ['destructive', 'card'],
  ['inverseText', 'text'],
  ['inverseText', 'destructive'],
  ['inverseText', 'darkControl'],
  ['secondaryTextOnDark', 'darkControl'],
])('%s on %s has a contrast ratio of at least 4.5', (textToken, surfaceToken) => {
  expect(wcagContrast(colors[textToken], colors[surfaceToken])).toBeGreaterThanOrEqual(4.5);
});

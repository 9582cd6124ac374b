// The tier rules.
import { MODES } from '../constants/identifiers';
import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';
import {
  canCreateStudy,
  getAllowedModes,
  getExportEdge,
  getStudyLimit,
  requiresPremium,
  restrictViewSettings,
} from './tierRules';

const PREMIUM_SETTINGS = [
  { mode: 'composition' },
  { mode: 'contrast' },
  { valueSteps: 2 },
  { valueSteps: 9 },
  { tinted: true },
  { isPureNotan: true },
  { customThresholds: [30, 60] },
];

test('the free tier has four modes and Premium has all six', () => {
  expect(getAllowedModes(false)).toEqual(['original', 'values', 'temperature', 'saturation']);
  expect(getAllowedModes(true)).toEqual(MODES);
});

describe.each(PREMIUM_SETTINGS)('%j', (setting) => {
  const viewSettings = { ...DEFAULT_VIEW_SETTINGS, ...setting };

  test('requires Premium', () => {
    expect(requiresPremium(setting)).toBe(true);
  });

  test('is reset on the free tier', () => {
    expect(restrictViewSettings(viewSettings, false)).toEqual(DEFAULT_VIEW_SETTINGS);
  });

  test('is kept on Premium', () => {
    expect(restrictViewSettings(viewSettings, true)).toBe(viewSettings);
  });
});

test.each([{}, { valueSteps: 3 }, { tinted: false }, { customThresholds: null }])(
  '%j is free',
  (setting) => {
    expect(requiresPremium(setting)).toBe(false);
  },
);

test('restricting keeps the free settings beside a Premium one', () => {
  const freeSettings = { mode: 'values', thresholdMethod: 'natural', simplifyAmount: 0.5 };
  expect(restrictViewSettings({ ...freeSettings, tinted: true }, false)).toMatchObject({
    ...freeSettings,
    tinted: false,
  });
});

test('the free tier stops at 20 studies and Premium has no limit', () => {
  expect([19, 20, 25].map((count) => canCreateStudy(count, false))).toEqual([true, false, false]);
  expect(canCreateStudy(2000, true)).toBe(true);
  expect([getStudyLimit(false), getStudyLimit(true)]).toEqual([20, null]);
});

test.each([
  [2048, false, 1080],
  [600, false, 1080],
  [2048, true, 2048],
  [600, true, 1080],
])('a %i px working copy with isPremium %s exports at %i px', (workingEdge, isPremium, edge) => {
  expect(getExportEdge(workingEdge, isPremium)).toBe(edge);
});

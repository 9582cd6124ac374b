// Any sequence of operations keeps the tier rules, compared with a plain model of the store.
import * as fc from 'fast-check';

import { duplicateStudy } from '../../dev/duplicateStudy';
import { createFakeBilling } from '../../dev/fakeBilling';
import {
  importStudy,
  interruptAnalysis,
  launchStore,
  listStatuses,
  readOpenedStudy,
} from '../../tests/support/storeHarness';
import { MODES } from '../constants/identifiers';
import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';
import { restrictViewSettings } from '../studies/tierRules';

jest.mock('../analysis/analyzeImage', () => require('../../tests/support/cachedAnalysis'));

const INITIAL_STUDY_COUNT = 19;

const getNewestId = ({ store }) => store.studies$.peek()[0].id;

async function restartApp(app) {
  const { files, billing } = app.store.services;
  app.store = await launchStore(files.clone(), { billing });
  app.publishedStudies = app.store.studies$.peek();
  app.store.studies$.onChange(({ value }) => (app.publishedStudies = value));
}

// Each step changes the model `{ statuses (newest first), isPremium, isOwned }` and the app alike.
const STEPS = {
  async importAtOnce(model, app, importCount) {
    const freeSlotCount = model.isPremium ? Infinity : Math.max(0, 20 - model.statuses.length);
    const acceptedCount = Math.min(importCount, freeSlotCount);
    model.statuses.unshift(...Array(acceptedCount).fill('ready'));
    const imports = Array.from({ length: importCount }, () => importStudy(app.store));
    const errorCodes = (await Promise.allSettled(imports)).flatMap(({ reason }) =>
      reason ? reason.code : [],
    );
    expect(errorCodes).toEqual(Array(importCount - acceptedCount).fill('studyLimit'));
  },

  async deleteStudy(model, app, index) {
    model.statuses.splice(index, 1);
    await app.store.deleteStudy(app.store.studies$.peek()[index].id);
  },

  async interruptNewest(model, app) {
    model.statuses[0] = 'failed';
    await interruptAnalysis(app.store.services.files, getNewestId(app));
    await restartApp(app);
  },

  async retryNewest(model, app) {
    model.statuses[0] = 'ready';
    await app.store.retryStudy(getNewestId(app));
  },

  async purchasePremium(model, app, behavior) {
    if (behavior === 'succeed') Object.assign(model, { isPremium: true, isOwned: true });
    app.store.services.billing.setBehavior(behavior);
    await Promise.allSettled([app.store.purchasePremium()]);
  },

  async restorePremium(model, app, behavior) {
    model.isPremium ||= model.isOwned && behavior !== 'fail';
    app.store.services.billing.setBehavior(behavior);
    await Promise.allSettled([app.store.restorePremium()]);
  },

  async loseEntitlement(model, app) {
    model.isPremium = false;
    const { files } = app.store.services;
    files.remove(`${files.documentUri}entitlement.json`);
    await restartApp(app);
  },

  updatePrefs: (_model, app, prefs) => app.store.updatePrefs(prefs),
  restartApp: (_model, app) => restartApp(app),
};

const behaviorArbitrary = fc.constantFrom('succeed', 'cancel', 'fail');
const STEP_ARGUMENTS = {
  importAtOnce: fc.integer({ min: 1, max: 3 }),
  deleteStudy: fc.integer({ min: 0, max: 3 }),
  purchasePremium: behaviorArbitrary,
  restorePremium: behaviorArbitrary,
  updatePrefs: fc.record({
    lastMode: fc.constantFrom(...MODES),
    valueSteps: fc.integer({ min: 2, max: 9 }),
    tinted: fc.boolean(),
  }),
};

const stepArbitrary = fc.oneof(
  ...Object.keys(STEPS).map((name) => ({
    weight: name === 'importAtOnce' ? 3 : 1,
    arbitrary: fc.tuple(fc.constant(name), STEP_ARGUMENTS[name] ?? fc.constant(null)),
  })),
);

async function expectTierRules(model, { store, publishedStudies }) {
  expect(listStatuses(store)).toEqual(model.statuses);
  expect(publishedStudies).toEqual(store.studies$.peek());
  expect(store.studyCount$.peek()).toBe(model.statuses.length);
  expect(store.isPremium$.peek()).toBe(model.isPremium);

  const oldestId = publishedStudies[publishedStudies.length - 1].id;
  expect((await readOpenedStudy(store, oldestId)).study.id).toBe(oldestId);

  const { lastMode: mode, ...prefs } = store.prefs$.peek();
  const storedSettings = { ...DEFAULT_VIEW_SETTINGS, ...prefs, mode };
  const freeSettings = {
    mode: expect.not.stringMatching(/composition|contrast/),
    valueSteps: 3,
    tinted: false,
  };
  expect(restrictViewSettings(storedSettings, store.isPremium$.peek())).toMatchObject(
    model.isPremium ? storedSettings : freeSettings,
  );
}

test('any sequence of operations keeps the tier rules', async () => {
  const initialStore = await launchStore();
  const { services } = initialStore;
  await importStudy(initialStore);
  await duplicateStudy(services, INITIAL_STUDY_COUNT - 1);

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 6, maxLength: 14 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const statuses = Array(INITIAL_STUDY_COUNT).fill('ready');
    const model = { statuses, isPremium: false, isOwned: false };
    const app = { store: { services: { ...services, billing: createFakeBilling() } } };
    await restartApp(app);
    for (const [name, argument] of steps) {
      await STEPS[name](model, app, argument);
      await expectTierRules(model, app);
    }
  });
  await fc.assert(property, { seed: 20, numRuns: 20 });
});

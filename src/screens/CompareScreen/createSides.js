// Resolves one set of view settings into a view of each compared study.
import { createView } from '../../rendering/createView';
import { applyStudyThresholds } from '../../studies/applyStudyThresholds';

function createSide(openedStudy, sharedSettings, isPremium, bandSource) {
  const { customThresholds } = openedStudy.study;
  const viewSettings = applyStudyThresholds(sharedSettings, customThresholds, isPremium);
  const view = createView(openedStudy.analysis, viewSettings, { bandSource });
  return { ...openedStudy, viewSettings, view };
}

/** Returns both opened studies, each with the `viewSettings` and the `view` that it is drawn in. */
export function createSides([first, second], { viewSettings, hasSameThresholds, isPremium }) {
  const firstSide = createSide(first, viewSettings, isPremium);
  const bandSource = hasSameThresholds ? firstSide.view : undefined;
  return [firstSide, createSide(second, viewSettings, isPremium, bandSource)];
}

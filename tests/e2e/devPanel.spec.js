// The developer tools: loading the sample studies and switching the fake store.
import { expect } from '@playwright/test';

import { openStudy, pressControl } from '../../scripts/preview';
import { test } from './fixtures';

test.beforeEach(async ({ page }) => {
  // `openPreview` has hidden the tab; a plain reload shows it.
  await page.reload();
  await pressControl(page, 'Developer tools');
});

test('the panel loads the sample studies', async ({ page }) => {
  await pressControl(page, 'Load sample studies');

  await expect(page.getByText('4/20')).toBeVisible();
  await openStudy(page, 'Blue jug and oranges');
  await expect(page.getByText('Palette', { exact: true })).toBeVisible();
});

test('the panel switches the fake store', async ({ page }) => {
  await pressControl(page, 'Cancel', 'radio');
  await pressControl(page, 'Close developer tools');

  await pressControl(page, 'Settings');
  await pressControl(page, /Go Premium/);
  await pressControl(page, 'Unlock for €7.99');

  await expect(page.getByText('Purchase cancelled')).toBeVisible();
});

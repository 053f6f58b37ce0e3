import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { startVisit, visitMainScreens } from './support/main-screens';
import { expect, test } from './support/phone';

const BLOCKING_IMPACTS = ['serious', 'critical'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('no main screen has a serious accessibility violation in either theme', async ({ page }) => {
  test.slow();
  const visit = await startVisit(page);

  await visitMainScreens(page, visit, async (screenName) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
    }
  });
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const ANIMATION_WAIT_MS = 600;

// These rules are about web pages and keyboards, which a phone screen does not have.
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'meta-viewport', 'aria-hidden-focus'];

/** Saves screenshots/WIDTH-THEME/NAME.png, and fails on any contrast or label fault in it. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()

    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
}

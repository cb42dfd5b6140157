import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical finding of axe on the page as it stands. */
export async function checkAccessibility(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  // A sheet gets its role only when it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const violations = await page.evaluate(async () => {
    // Text that is still fading in would be measured at the wrong contrast.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    return (await window.axe.run({ resultTypes: ['violations'] })).violations;
  });
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`,
      ),
    );
  expect(findings, 'accessibility findings').toEqual([]);
}

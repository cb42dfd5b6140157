import type { Locator, Page } from '@playwright/test';

/**
 * Two quick taps on one spot are one gesture to the app, and a test is quicker than any finger. This
 * covers each tapped spot for a moment, which makes Playwright wait before it taps there again.
 */
export const paceTaps = (page: Page) =>
  page.addInitScript(() =>
    addEventListener(
      'click',
      ({ clientX, clientY }) => {
        const cover = document.createElement('tap-cover');
        cover.style.cssText = `position: fixed; z-index: 2147483647; width: 50px; height: 50px;
          left: ${clientX - 25}px; top: ${clientY - 25}px`;
        document.documentElement.append(cover);
        cover.animate([], 420).onfinish = () => cover.remove();
      },
      { capture: true },
    ),
  );

/** Two taps, 100 ms apart, that both reach the app. */
export async function doubleTap(target: Locator) {
  const uncovered = await target
    .page()
    .addStyleTag({ content: 'tap-cover { display: none }' });
  await target.dblclick({ delay: 50 });
  await uncovered.evaluate(style => style.remove());
}

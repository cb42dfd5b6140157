import type { Page } from '@playwright/test';

/** Leaves out the screens of other tabs, which stay in the page. */
export const inFront = (page: Page) =>
  page.locator(':visible:not([aria-hidden="true"] *)');

/** The parts of Alerts and Vulnerabilities, on whichever screen is in front. */
export function listsOn(page: Page) {
  const byRole = (role: 'button' | 'radio' | 'tab') => (name: string) =>
    page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const radio = byRole('radio');
  const rows = (kind: 'alert' | 'vuln' | 'affected-host') =>
    page.getByRole('button').and(page.getByTestId(`${kind}-row`));

  return {
    button,
    radio,
    rows,
    tab: byRole('tab'),
    text: (text: string | RegExp) => page.getByText(text).and(inFront(page)),

    /** Opens a sheet and picks one of its options. */
    async choose(opener: string, option: string) {
      await button(opener).click();
      await page
        .getByRole('dialog')
        .getByRole('radio', { name: option, exact: true })
        .click();
    },

    async pickHost(name: string) {
      await button('Host').click();
      await page.getByRole('dialog').getByRole('button', { name }).click();
    },

    async saveView(name: string) {
      await page.getByLabel('View name').fill(name);
      await button('Save view').click();
    },

    /** Turns the wheel over the middle of the screen. */
    async scrollBy(points: number) {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, points);
    },
  };
}
